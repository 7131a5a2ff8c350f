import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AddButton } from '../components/AddButton';
import { AppLogo } from '../components/AppLogo';
import { Button } from '../components/Button';
import { Text } from '../components/Text';
import { useQuickAdd } from '../screens/quickAdd/useQuickAdd';
import { spacing, useLayout } from '../theme';
import { BottomTabBar } from './BottomTabBar';
import { SideRail } from './SideRail';
import { useTabItems } from './tabItems';

export function HomeTabBar(props: BottomTabBarProps) {
  const { t } = useTranslation();
  const { isTablet, hasWideRail } = useLayout();
  const items = useTabItems(props);
  const { openQuickAdd, quickAddSheet } = useQuickAdd();
  const addAction = { label: t('navigation.quickAdd.title'), onPress: openQuickAdd };
  const addButton = hasWideRail ? (
    <Button icon="plus" {...addAction} />
  ) : (
    <AddButton {...addAction} />
  );
  return (
    <>
      {isTablet ? (
        <SideRail
          items={items}
          header={hasWideRail ? <Brand /> : <AppLogo size={36} />}
          footer={addButton}
        />
      ) : (
        <BottomTabBar items={items} centerButton={addButton} />
      )}
      {quickAddSheet}
    </>
  );
}

function Brand() {
  const { t } = useTranslation();
  return (
    <View style={styles.brand}>
      <AppLogo size={32} />
      <Text variant="heading">{t('navigation.appName')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingStart: spacing.sm },
});
