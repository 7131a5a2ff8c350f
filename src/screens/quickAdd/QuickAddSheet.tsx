import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipGroup } from '../../components/ChipGroup';
import { IconCircle } from '../../components/IconCircle';
import { Sheet } from '../../components/overlay/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Vehicle } from '../../domain/records';
import { createThemedStyles, radii, spacing, useLayout } from '../../theme';
import { getFuelKind, getRecordKind } from '../entries/recordKinds';

const OTHER_KINDS = [
  getRecordKind('serviceEntries'),
  getRecordKind('expenseEntries'),
  getRecordKind('modifications'),
  getRecordKind('odometerReadings'),
  { route: 'ReminderForm', name: 'reminder', icon: 'bell', tone: 'success' },
] as const;

type FormRoute = (typeof OTHER_KINDS)[number]['route'];

interface QuickAddSheetProps {
  vehicles: readonly Vehicle[];
  selectedVehicle: Vehicle;
  onSelectVehicle: (vehicleId: string) => void;
  onSelectForm: (route: FormRoute) => void;
  onClose: () => void;
}

export function QuickAddSheet({
  vehicles,
  selectedVehicle,
  onSelectVehicle,
  onSelectForm,
  onClose,
}: QuickAddSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isCompact } = useLayout();
  return (
    <Sheet isVisible title={t('navigation.quickAdd.title')} onClose={onClose}>
      <ChipGroup
        label={t('navigation.quickAdd.vehicle')}
        options={vehicles.map(({ id, nickname }) => ({ value: id, label: nickname }))}
        value={selectedVehicle.id}
        onChange={onSelectVehicle}
      />
      <View style={styles.grid}>
        {[getFuelKind(selectedVehicle), ...OTHER_KINDS].map(({ route, name, icon, tone }) => (
          <Touchable
            key={route}
            onPress={() => onSelectForm(route)}
            style={[styles.action, isCompact && styles.rowAction]}
          >
            <IconCircle icon={icon} tone={tone} size={isCompact ? 40 : 48} />
            <Text variant="label" isCentered={!isCompact} style={styles.label}>
              {t(`navigation.quickAdd.${name}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  rowAction: {
    flexBasis: '100%',
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  label: { flexShrink: 1 },
}));
