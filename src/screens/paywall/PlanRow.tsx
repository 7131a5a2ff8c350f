import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { SettingsRow } from '../../components/SettingsRow';
import { toCalendarDate } from '../../domain/dates';
import { getManagementUrl } from '../../domain/products';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useEntitlement } from '../../hooks/useEntitlement';
import { useFormat } from '../../hooks/useFormat';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { usePurchases } from '../../hooks/usePurchases';
import { useServices } from '../../hooks/useServices';

/** The Settings row that shows the plan, and leads to the Paywall or to the store's management page. */
export function PlanRow() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openUrl = useOpenUrl();
  const { config } = useServices();
  const entitlement = useEntitlement((state) => state.entitlement);
  const description = usePlanDescription();

  if (entitlement?.tier !== 'pro') {
    return (
      <SettingsRow
        icon="crown"
        label={t('paywall.plan.free')}
        description={description}
        value={t('paywall.plan.upgrade')}
        onPress={() => navigation.navigate('Paywall')}
      />
    );
  }
  return (
    <SettingsRow
      role="link"
      icon={entitlement.status === 'grace' ? 'triangle-exclamation' : 'crown'}
      label={t('paywall.title')}
      description={description}
      value={t('paywall.plan.manage')}
      trailing={<Icon name="arrow-up-right-from-square" size={13} color="textSecondary" />}
      onPress={() => openUrl(getManagementUrl(entitlement, config.applicationId))}
    />
  );
}

function usePlanDescription(): string {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { entitlement, plan } = useEntitlement((state) => state);
  const isVerifying = usePurchases((state) => state.verificationPhase !== 'idle');

  if (plan === 'unconfirmed') return t('paywall.plan.unconfirmed');
  if (plan === 'free' && isVerifying) return t('paywall.verifying.title');
  if (!entitlement?.expiresAt) return t('paywall.plan.freeDescription');
  const date = formatDate(toCalendarDate(Date.parse(entitlement.expiresAt)));
  switch (entitlement.status) {
    case 'active':
      return t('paywall.plan.paidUntil', { date });
    case 'grace':
      return t('paywall.plan.paymentProblem');
    case 'expired':
      return t('paywall.plan.ended', { date });
    case 'revoked':
      return t('paywall.plan.refunded');
  }
}
