import { useTranslation } from 'react-i18next';

import type { IconName } from '../../components/Icon';
import type { OdometerPoint } from '../../domain/odometer';
import type { Vehicle } from '../../domain/records';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { Tone } from '../../theme';
import { getRecordKind } from '../entries/recordKinds';

interface PointSource {
  label: string;
  icon: IconName;
  tone: Tone;
  openRecord: () => void;
}

/** Describes the record that holds an odometer value. */
export function usePointSource(
  { table, recordId }: Pick<OdometerPoint, 'table' | 'recordId'>,
  vehicle: Vehicle,
): PointSource {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const vehicleId = vehicle.id;
  if (table === 'vehicles') {
    return {
      label: t('odometer.start'),
      icon: 'flag-checkered',
      tone: 'neutral',
      openRecord: () => navigation.navigate('VehicleForm', { vehicleId }),
    };
  }
  const { name, icon, tone, route } = getRecordKind(table, vehicle);
  return {
    label: t(`entries.kinds.${name}.name`),
    icon,
    tone,
    // `navigate` would replace an open form of the same kind, with the user's text in it.
    openRecord: () => navigation.push(route, { vehicleId, recordId }),
  };
}
