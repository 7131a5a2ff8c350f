import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { SectionHeader } from '../../components/SectionHeader';
import type { VehicleHistory } from '../../domain/records';
import { listSuggestedCategories } from '../../domain/reminders/templates';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function SuggestedReminders({ history }: { history: VehicleHistory }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const categories = listSuggestedCategories(history);
  if (categories.length === 0) return null;

  return (
    <View>
      <SectionHeader title={t('reminders.suggested')} />
      <ChipRow>
        {categories.map((category) => {
          const title = t(`reminders.category.${category}`);
          return (
            <Chip
              key={category}
              icon="plus"
              label={title}
              accessibilityLabel={t('reminders.addSuggestion', { title })}
              onPress={() =>
                navigation.navigate('ReminderForm', { vehicleId: history.vehicle.id, category })
              }
            />
          );
        })}
      </ChipRow>
    </View>
  );
}
