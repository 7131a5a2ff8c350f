import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { CenteredHeading } from '../../components/CenteredHeading';
import { IconCircle } from '../../components/IconCircle';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useLayout } from '../../theme';
import { playHaptic } from '../../utils/haptics';
import { BenefitList } from './BenefitList';
import { PaywallLayout } from './PaywallLayout';

export function SuccessView({ onContinue }: { onContinue: () => void }) {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  useAnnouncement(t('paywall.success.title'));
  useEffect(() => playHaptic('save'), []);

  const actions = <Button label={t('paywall.success.continue')} onPress={onContinue} />;
  return (
    <PaywallLayout isCentered actions={actions}>
      <CenteredHeading
        emblem={<IconCircle icon="crown" size={96} />}
        title={t('paywall.success.title')}
        message={t('paywall.success.message')}
      />
      {!isCompact && <BenefitList isUnlocked />}
    </PaywallLayout>
  );
}
