import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import type { OdometerPoint } from '../../domain/odometer';
import type { Vehicle } from '../../domain/records';
import { useFormat } from '../../hooks/useFormat';
import { usePointSource } from './usePointSource';

/** Opens the earlier record that contradicts a typed odometer value. */
export function ConflictLink({ point, vehicle }: { point: OdometerPoint; vehicle: Vehicle }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { label, icon, tone, openRecord } = usePointSource(point, vehicle);
  return (
    <Card isPadded={false}>
      <ListRow
        icon={icon}
        tone={tone}
        title={format.formatDistance(point.value, vehicle.unit)}
        subtitle={`${format.formatShortDate(point.date)} · ${label}`}
        detail={
          <Text weight="semibold" color="accent">
            {t('odometer.openRecord')}
          </Text>
        }
        onPress={openRecord}
      />
    </Card>
  );
}
