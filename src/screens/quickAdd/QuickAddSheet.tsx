import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { IconCircle } from '../../components/IconCircle';
import { Sheet } from '../../components/overlay/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Vehicle } from '../../domain/records';
import { createThemedStyles, radii, spacing, useLayout } from '../../theme';

const FUEL_ACTION = { route: 'FuelForm', name: 'fuel', icon: 'gas-pump', tone: 'fuel' } as const;
const CHARGE_ACTION = { ...FUEL_ACTION, name: 'charge', icon: 'charging-station' } as const;
const OTHER_ACTIONS = [
  { route: 'ServiceForm', name: 'service', icon: 'wrench', tone: 'service' },
  { route: 'ExpenseForm', name: 'expense', icon: 'receipt', tone: 'expense' },
  { route: 'ModificationForm', name: 'modification', icon: 'gears', tone: 'modification' },
  { route: 'OdometerForm', name: 'odometer', icon: 'gauge-high', tone: 'neutral' },
  { route: 'ReminderForm', name: 'reminder', icon: 'bell', tone: 'success' },
] as const;

type FormRoute = (typeof FUEL_ACTION | (typeof OTHER_ACTIONS)[number])['route'];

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
  const fuelAction = selectedVehicle.fuelType === 'electric' ? CHARGE_ACTION : FUEL_ACTION;
  return (
    <Sheet isVisible title={t('navigation.quickAdd.title')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('navigation.quickAdd.vehicle')}>
        <ChipRow>
          {vehicles.map(({ id, nickname }) => (
            <Chip
              key={id}
              role="radio"
              label={nickname}
              isSelected={id === selectedVehicle.id}
              onPress={() => onSelectVehicle(id)}
            />
          ))}
        </ChipRow>
      </View>
      <View style={styles.grid}>
        {[fuelAction, ...OTHER_ACTIONS].map(({ route, name, icon, tone }) => (
          <Touchable
            key={route}
            onPress={() => onSelectForm(route)}
            style={[styles.action, isCompact && styles.wideAction]}
          >
            <IconCircle icon={icon} tone={tone} size={48} />
            <Text variant="label" isCentered>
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
  wideAction: { flexBasis: '45%' },
}));
