import { useEffect } from 'react';

import { useIsPro } from '../../hooks/useEntitlement';
import { usePurchases } from '../../hooks/usePurchases';
import type { RootScreenProps } from '../../navigation/routes';
import { OfferView } from './OfferView';
import { SuccessView } from './SuccessView';
import { VerifyingView } from './VerifyingView';

export function PaywallScreen({ navigation, route }: RootScreenProps<'Paywall'>) {
  const isPro = useIsPro();
  const { verificationPhase, continuation, resetPaywall } = usePurchases((state) => state);
  useEffect(() => navigation.addListener('beforeRemove', resetPaywall), [navigation, resetPaywall]);

  const closePaywall = () => navigation.goBack();

  function continueAfterUpgrade() {
    closePaywall();
    continuation?.();
  }

  if (isPro) return <SuccessView onContinue={continueAfterUpgrade} />;
  if (verificationPhase !== 'idle') {
    return <VerifyingView isDelayed={verificationPhase === 'retrying'} onClose={closePaywall} />;
  }
  return <OfferView reason={route.params?.reason} onClose={closePaywall} />;
}
