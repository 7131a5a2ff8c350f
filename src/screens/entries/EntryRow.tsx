import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { SyncMarkLabel } from '../../components/sync/SyncMarkLabel';
import { Text } from '../../components/Text';
import { getEntryCost, getEntryDate, type Entry } from '../../domain/entries';
import { toCents } from '../../domain/money';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { describeEntry } from './describeEntry';
import { getRecordKind } from './recordKinds';
import { useEntryContext } from './useEntryContext';

export interface EntryRowProps {
  entry: Entry;
  /** Among other kinds, a fill is titled by its kind instead of its volume. */
  isMixedList?: boolean;
  showsVehicleName?: boolean;
}

/** Pressing the row opens the entry's form. */
export function EntryRow({ entry, isMixedList = false, showsVehicleName = false }: EntryRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const { id, vehicleId, odometer } = entry.record;
  const context = useEntryContext(entry);
  if (!context) return null;

  const { vehicle, hasPhotos } = context;
  const { tone, route } = getRecordKind(entry.table);
  const description = describeEntry(entry, { ...context, isMixedList, t, format });
  const distance = odometer === undefined ? '' : format.formatDistance(odometer, vehicle.unit);
  const formatDate = isMixedList ? format.formatShortDate : format.formatDayAndMonth;
  const facts = [formatDate(getEntryDate(entry)), description.measure ?? distance].filter(Boolean);
  const userTexts = [showsVehicleName ? vehicle.nickname : '', description.note ?? '']
    .filter(Boolean)
    .map((text) => format.isolateUserText(text.replace(/\s+/g, ' ')));

  return (
    <ListRow
      icon={description.icon}
      tone={tone}
      title={description.title}
      titleAccessory={
        <>
          {description.badge !== undefined && <Badge label={description.badge} />}
          {hasPhotos && (
            <View role="img" aria-label={t('photos.attached')}>
              <Icon name="paperclip" size={12} color="textSecondary" />
            </View>
          )}
        </>
      }
      subtitle={[facts.join(' · '), userTexts.join(' · ')].join('\n').trim()}
      value={format.formatAmount(toCents(getEntryCost(entry)))}
      detail={
        <>
          {description.consumption !== undefined && (
            <Text variant="caption" color="textSecondary">
              {description.consumption}
            </Text>
          )}
          <SyncMarkLabel recordId={id} />
        </>
      }
      onPress={() => navigation.navigate(route, { vehicleId, recordId: id })}
    />
  );
}
