import { useTranslation } from 'react-i18next';

import { useEntitlement, useIsVehicleReadOnly, useRequirePro } from '../../hooks/useEntitlement';
import { useSyncMark } from '../../hooks/useRecords';
import { Banner } from '../Banner';

/** Says why a vehicle cannot be edited. Renders nothing for an editable one. */
export function ReadOnlyNotice({ vehicleId }: { vehicleId: string | undefined }) {
  const { t } = useTranslation();
  const requirePro = useRequirePro();
  const isReadOnly = useIsVehicleReadOnly(vehicleId);
  const isUnconfirmed = useEntitlement((state) => state.plan === 'unconfirmed');
  // A rejected vehicle has its own notice, and may exist only on this device.
  const isRejected = useSyncMark(vehicleId)?.status === 'rejected';
  if (!isReadOnly || isRejected) return null;

  const upgradeAction = { label: t('paywall.upgrade'), onPress: () => requirePro('vehicleLimit') };
  return (
    <Banner
      icon="lock"
      tone="warning"
      title={t('paywall.readOnly.title')}
      message={isUnconfirmed ? t('paywall.offline.unconfirmed') : t('paywall.readOnly.message')}
      actions={isUnconfirmed ? undefined : [upgradeAction]}
    />
  );
}
