import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { ChipGroup, type ChipOption } from '../../../components/ChipGroup';
import { Divider } from '../../../components/Divider';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import type { VehicleAssignment, VehicleTarget } from '../../../domain/import/plan/assignments';
import type { Vehicle } from '../../../domain/records';
import { useFormat } from '../../../hooks/useFormat';
import { spacing } from '../../../theme';
import { useImportWording } from '../useImportWording';

interface AssignmentCardProps {
  assignment: VehicleAssignment;
  savedVehicles: readonly Vehicle[];
  canSkip: boolean;
  onChange: (target: VehicleTarget) => void;
  onEditDetails: () => void;
}

/** A chip's value is `new`, `skip` or the id of a saved vehicle. */
function toTarget(value: string): VehicleTarget {
  return value === 'new' || value === 'skip'
    ? { type: value }
    : { type: 'existing', vehicleId: value };
}

export function AssignmentCard({
  assignment,
  savedVehicles,
  canSkip,
  onChange,
  onEditDetails,
}: AssignmentCardProps) {
  const { t } = useTranslation();
  const { isolateUserText } = useFormat();
  const { describeRowCount } = useImportWording();
  const { source, rows, target, vehicle, isYearAssumed } = assignment;

  const name = source.cells.nickname ?? t('importing.vehicles.unnamed');
  const options: ChipOption<string>[] = [
    { value: 'new', label: t('importing.vehicles.newVehicle'), icon: 'plus' },
    ...savedVehicles.map(({ id, nickname }) => ({ value: id, label: nickname })),
    ...(canSkip ? [{ value: 'skip', label: t('importing.vehicles.skip') }] : []),
  ];
  const details = [
    isolateUserText(`${vehicle.make} ${vehicle.model} ${vehicle.year}`.trim()),
    t(`vehicles.fuelTypes.${vehicle.fuelType}`),
    t(`units.distance.${vehicle.unit}`),
  ];

  return (
    <Card isPadded={false}>
      <ListRow icon="car" title={name} subtitle={describeRowCount(rows.length)} />
      <View style={styles.section}>
        <Text variant="label" color="textSecondary">
          {t('importing.vehicles.destination')}
        </Text>
        <ChipGroup
          label={name}
          options={options}
          value={target.type === 'existing' ? target.vehicleId : target.type}
          onChange={(value) => onChange(toTarget(value))}
        />
      </View>
      {target.type === 'new' && (
        <>
          <Divider />
          <ListRow
            title={vehicle.nickname}
            subtitle={details.join(' · ')}
            titleAccessory={<Icon name="pen" size={14} color="accent" />}
            accessibilityLabel={t('importing.vehicles.editDetails', { nickname: vehicle.nickname })}
            onPress={onEditDetails}
          />
          {isYearAssumed && (
            <Text variant="caption" color="warning" style={styles.section}>
              {t('importing.vehicles.assumedYear')}
            </Text>
          )}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
