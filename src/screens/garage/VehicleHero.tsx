import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { HeroCard } from '../../components/HeroCard';
import { PlateBadge } from '../../components/PlateBadge';
import { Text } from '../../components/Text';
import type { Vehicle } from '../../domain/records';
import { useIsVehicleReadOnly } from '../../hooks/useEntitlement';
import { useFormat } from '../../hooks/useFormat';
import { useVehiclePhotoUri } from '../../hooks/usePhotos';
import { createThemedStyles, spacing } from '../../theme';

export function VehicleHero({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isolateUserText } = useFormat();
  const photoUri = useVehiclePhotoUri(vehicle.id);
  const isReadOnly = useIsVehicleReadOnly(vehicle.id);
  const isElectric = vehicle.fuelType === 'electric';
  const model = `${vehicle.make} ${vehicle.model}`.trim();

  return (
    <HeroCard
      isRounded={false}
      gradient={isElectric ? 'green' : 'blue'}
      watermark={isElectric ? 'charging-station' : 'car-side'}
      photoUri={photoUri}
      style={styles.hero}
    >
      <View>
        <Text variant="heading" color="onHero">
          {vehicle.nickname}
        </Text>
        <Text variant="caption" color="onHero">
          {model ? `${isolateUserText(model)}\u00a0·\u00a0${vehicle.year}` : vehicle.year}
        </Text>
      </View>
      <View style={styles.badges}>
        {vehicle.plate ? <PlateBadge plate={vehicle.plate} color="onHero" /> : null}
        {vehicle.archivedAt !== undefined && (
          <Badge icon="box-archive" label={t('garage.archived')} style={styles.stateBadge} />
        )}
        {isReadOnly && (
          <Badge icon="lock" tone="accent" label={t('garage.readOnly')} style={styles.stateBadge} />
        )}
      </View>
    </HeroCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hero: { flexGrow: 1, minHeight: 124, justifyContent: 'space-between', gap: spacing.md },
  badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  // A tint has too little contrast on a gradient or a photo.
  stateBadge: { backgroundColor: colors.scrim },
}));
