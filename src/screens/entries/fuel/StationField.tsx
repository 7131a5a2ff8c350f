import { use, useMemo, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Chip } from '../../../components/Chip';
import { FormContext } from '../../../components/form/formContext';
import type { FuelInput } from '../../../domain/fuelForm';
import { listRecentValues } from '../../../domain/recentValues';
import type { VehicleHistory } from '../../../domain/records';
import { useFormat } from '../../../hooks/useFormat';
import { useServices } from '../../../hooks/useServices';
import { spacing } from '../../../theme';
import { SuggestedTextField } from '../form/SuggestedTextField';
import { getFuelKind } from '../recordKinds';

const COORDINATE_PLACES = 4;

type LocationStatus = 'idle' | 'locating' | 'located' | 'denied' | 'unavailable';

/** The station's name, with recent stations and the optional location under it. */
export function StationField({ history: { vehicle, fuelEntries } }: { history: VehicleHistory }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { location: locationService, links } = useServices();
  const { isReadOnly } = use(FormContext);
  const form = useFormContext<FuelInput>();
  const location = useWatch({ control: form.control, name: 'location' });
  const [status, setStatus] = useState<LocationStatus>('idle');
  const recentStations = useMemo(
    () => listRecentValues(fuelEntries, (fill) => fill.station),
    [fuelEntries],
  );

  async function addCurrentLocation() {
    setStatus('locating');
    const result = await locationService.getCurrentLocation();
    if (result.status === 'located') {
      form.setValue('location', result.coordinates, { shouldDirty: true });
    }
    setStatus(result.status);
  }

  const coordinates =
    location &&
    `${location.lat.toFixed(COORDINATE_PLACES)}, ${location.lng.toFixed(COORDINATE_PLACES)}`;
  const settingsAction = {
    label: t('entries.location.openSettings'),
    onPress: () => void links.openAppSettings(),
  };

  return (
    <View style={styles.group}>
      <SuggestedTextField
        name="station"
        label={t(`entries.${getFuelKind(vehicle).name}.station`)}
        suggestions={recentStations}
      >
        {coordinates && (
          <Chip
            icon="location-dot"
            trailingIcon={isReadOnly ? undefined : 'xmark'}
            label={format.isolateLeftToRight(coordinates)}
            accessibilityLabel={t('entries.location.remove', { coordinates })}
            isDisabled={isReadOnly}
            onPress={() => form.setValue('location', null, { shouldDirty: true })}
          />
        )}
        {!coordinates && !isReadOnly && (
          <Chip
            icon="location-crosshairs"
            label={t(status === 'locating' ? 'entries.location.locating' : 'entries.location.use')}
            isDisabled={status === 'locating'}
            onPress={() => void addCurrentLocation()}
          />
        )}
      </SuggestedTextField>
      {(status === 'denied' || status === 'unavailable') && (
        <Banner
          isAlert
          message={t(`entries.location.${status}`)}
          actions={status === 'denied' ? [settingsAction] : undefined}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs },
});
