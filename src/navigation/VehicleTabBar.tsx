import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import type { Vehicle } from '../domain/records';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { spacing, useLayout } from '../theme';
import { BottomTabBar } from './BottomTabBar';
import { SideRail } from './SideRail';
import { useTabItems } from './tabItems';

export function VehicleTabBar({ vehicle, ...props }: BottomTabBarProps & { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const chargeTab = { label: t('navigation.tabs.Charge'), icon: 'charging-station' } as const;
  const items = useTabItems(props, vehicle.fuelType === 'electric' ? { Fuel: chargeTab } : {});
  return isTablet ? (
    <SideRail items={items} header={<GarageLink />} />
  ) : (
    <BottomTabBar items={items} />
  );
}

function GarageLink() {
  const { t } = useTranslation();
  const { hasWideRail } = useLayout();
  const navigation = useAppNavigation();
  const label = t('navigation.tabs.Garage');
  const openGarage = () => navigation.popTo('Home', { screen: 'Garage' });

  if (!hasWideRail) return <IconButton icon="arrow-left" label={label} onPress={openGarage} />;
  return (
    <Touchable onPress={openGarage} style={styles.link}>
      <Icon name="arrow-left" />
      <Text variant="bodyStrong">{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingStart: spacing.md },
});
