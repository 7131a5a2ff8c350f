import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import type { Vehicle } from '../../domain/records';
import type { OpenReminder } from '../../domain/reminders/assessment';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsVehicleReadOnly } from '../../hooks/useEntitlement';
import { spacing } from '../../theme';
import { ReminderCard } from '../reminders/ReminderCard';

const UPCOMING_COUNT = 2;

interface ComingUpProps {
  vehicle: Vehicle;
  open: readonly OpenReminder[];
}

export function ComingUp({ vehicle, open }: ComingUpProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isReadOnly = useIsVehicleReadOnly(vehicle.id);
  const upcoming = open.filter(({ nearest }) => nearest.status === 'upcoming');

  if (open.length === 0 && !isReadOnly) {
    return (
      <ListGroup title={t('overview.comingUp')}>
        <ListRow
          icon="bell"
          title={t('overview.firstReminder.title')}
          subtitle={t('overview.firstReminder.subtitle')}
          onPress={() => navigation.navigate('ReminderForm', { vehicleId: vehicle.id })}
        />
      </ListGroup>
    );
  }
  if (upcoming.length === 0) return null;

  return (
    <View>
      <SectionHeader title={t('overview.comingUp')} />
      <View style={styles.cards}>
        {upcoming.slice(0, UPCOMING_COUNT).map((openReminder) => (
          <ReminderCard
            key={openReminder.reminder.id}
            openReminder={openReminder}
            unit={vehicle.unit}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
});
