import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../components/Icon';
import type { HomeTabParams, VehicleTabParams } from './routes';

type TabName = keyof HomeTabParams | keyof VehicleTabParams;

const TAB_ICONS: Record<TabName, IconName> = {
  Garage: 'warehouse',
  Timeline: 'clock-rotate-left',
  Analytics: 'chart-simple',
  Settings: 'gear',
  Overview: 'gauge-high',
  Service: 'wrench',
  Fuel: 'gas-pump',
  Expenses: 'receipt',
  Mods: 'gears',
  Reminders: 'bell',
};

export interface TabItem {
  key: string;
  label: string;
  icon: IconName;
  isSelected: boolean;
  onPress: () => void;
}

export function useTabItems(
  { state, navigation }: BottomTabBarProps,
  overrides: Partial<Record<TabName, Pick<TabItem, 'label' | 'icon'>>> = {},
): TabItem[] {
  const { t } = useTranslation();
  return state.routes.map((route, index) => {
    const name = route.name as TabName;
    return {
      key: route.key,
      label: t(`navigation.tabs.${name}`),
      icon: TAB_ICONS[name],
      ...overrides[name],
      isSelected: index === state.index,
      onPress: () => {
        // Lists scroll to their top on this event.
        navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
        navigation.navigate(route.name, route.params);
      },
    };
  });
}
