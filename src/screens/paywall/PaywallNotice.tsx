import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import type { IconName } from '../../components/Icon';
import { useEntitlement } from '../../hooks/useEntitlement';
import { usePurchases } from '../../hooks/usePurchases';
import type { PurchaseOutcome } from '../../store/purchaseStore';
import type { Tone } from '../../theme';
import type { ProductListing } from './useProducts';

const OUTCOME_STYLES: Record<PurchaseOutcome, { tone: Tone; icon?: IconName }> = {
  cancelled: { tone: 'neutral' },
  nothingToRestore: { tone: 'neutral' },
  subscriptionEnded: { tone: 'neutral' },
  pendingApproval: { tone: 'warning', icon: 'hourglass-half' },
  refused: { tone: 'danger' },
  ownedByOtherAccount: { tone: 'danger' },
  storeFailed: { tone: 'danger' },
};

/** Says why the user cannot buy now, or why the last attempt did not give Pro. */
export function PaywallNotice({ status }: Pick<ProductListing, 'status'>) {
  const { t } = useTranslation();
  const outcome = usePurchases((state) => state.outcome);
  const isUnconfirmed = useEntitlement((state) => state.plan === 'unconfirmed');

  if (isUnconfirmed) {
    return <Banner isAlert icon="wifi" tone="warning" message={t('paywall.offline.unconfirmed')} />;
  }
  if (status === 'offline') {
    return (
      <Banner
        isAlert
        icon="wifi"
        title={t('paywall.offline.title')}
        message={t('paywall.offline.message')}
      />
    );
  }
  if (outcome) {
    return (
      <Banner
        isAlert
        {...OUTCOME_STYLES[outcome]}
        title={t(`paywall.outcome.${outcome}.title`)}
        message={t(`paywall.outcome.${outcome}.message`)}
      />
    );
  }
  if (status !== 'unavailable') return null;
  return (
    <Banner
      isAlert
      icon="store"
      tone="warning"
      title={t('paywall.unavailable.title')}
      message={t('paywall.unavailable.message')}
    />
  );
}
