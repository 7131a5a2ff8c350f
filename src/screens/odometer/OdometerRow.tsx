import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { SyncMarkLabel } from '../../components/sync/SyncMarkLabel';
import { Text } from '../../components/Text';
import type { OdometerHistoryRow } from '../../domain/odometerHistory';
import type { Vehicle } from '../../domain/records';
import { useFormat } from '../../hooks/useFormat';
import { DeletableRow } from '../entries/list/DeletableRow';
import { useFormatDifference } from './useFormatDifference';
import { usePointSource } from './usePointSource';

/** Opens the record that holds the value. Only a manual reading can be swiped away. */
export function OdometerRow({ row, vehicle }: { row: OdometerHistoryRow; vehicle: Vehicle }) {
  const { t } = useTranslation();
  const format = useFormat();
  const formatDifference = useFormatDifference();
  const { point, distance, isOutOfOrder } = row;
  const { label, icon, tone, openRecord } = usePointSource(point, vehicle);

  const content = (
    <ListRow
      icon={icon}
      tone={tone}
      title={format.formatDistance(point.value, vehicle.unit)}
      titleAccessory={
        isOutOfOrder && (
          <Badge tone="warning" icon="triangle-exclamation" label={t('odometer.outOfOrder')} />
        )
      }
      subtitle={`${format.formatDayAndMonth(point.date)} · ${label}`}
      detail={
        <>
          {distance !== undefined && distance !== 0 && (
            <Text variant="caption" color="textSecondary">
              {formatDifference(distance, vehicle.unit)}
            </Text>
          )}
          <SyncMarkLabel recordId={point.recordId} />
        </>
      }
      onPress={openRecord}
    />
  );

  if (point.table !== 'odometerReadings') return content;
  return (
    <DeletableRow table={point.table} vehicleId={vehicle.id} recordId={point.recordId}>
      {content}
    </DeletableRow>
  );
}
