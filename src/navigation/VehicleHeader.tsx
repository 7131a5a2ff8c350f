import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../components/IconButton';
import { PlateBadge } from '../components/PlateBadge';
import { ScreenHeader } from '../components/ScreenHeader';
import { useSafeAreaPadding } from '../components/useSafeAreaPadding';
import type { Vehicle } from '../domain/records';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { createThemedStyles, sizes, spacing, useLayout } from '../theme';

interface VehicleHeaderProps {
  vehicle: Vehicle;
  /** Whether the tab below uses the wide column on a tablet. */
  isWide: boolean;
}

export const VehicleHeader = memo(function VehicleHeader({ vehicle, isWide }: VehicleHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isTablet } = useLayout();
  const safeAreaPadding = useSafeAreaPadding(isTablet ? ['top', 'end'] : ['top', 'start', 'end']);
  const navigation = useAppNavigation();
  const vehicleId = vehicle.id;
  return (
    <View style={[styles.header, safeAreaPadding]}>
      <View style={[styles.column, { maxWidth: isWide ? sizes.wideColumn : sizes.listColumn }]}>
        <ScreenHeader
          title={vehicle.nickname}
          onBack={isTablet ? undefined : () => navigation.goBack()}
        >
          {isTablet && vehicle.plate ? (
            <View style={styles.plate}>
              <PlateBadge plate={vehicle.plate} />
            </View>
          ) : null}
          <IconButton
            icon="share-nodes"
            color="textSecondary"
            label={t('navigation.shareServiceHistory')}
            onPress={() => navigation.navigate('ServiceHistory', { vehicleId })}
          />
          <IconButton
            icon="pen"
            color="accent"
            label={t('navigation.editVehicle')}
            onPress={() => navigation.navigate('VehicleForm', { vehicleId })}
            style={styles.lastButton}
          />
        </ScreenHeader>
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  header: { backgroundColor: colors.background },
  column: { width: '100%', alignSelf: 'center' },
  plate: { flexShrink: 1, marginEnd: spacing.sm },
  lastButton: { marginEnd: -spacing.md },
}));
