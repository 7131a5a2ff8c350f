import type { StyleProp, ViewStyle } from 'react-native';

import { Icon } from '../components/Icon';
import { Text, type TextProps } from '../components/Text';
import { Touchable } from '../components/Touchable';
import type { TabItem } from './tabItems';

interface TabButtonProps {
  item: TabItem;
  iconSize?: number;
  labelProps: TextProps;
  style: StyleProp<ViewStyle>;
}

/** The label scales little, so a long press shows it enlarged where iOS has large text on. */
export function TabButton({ item, iconSize, labelProps, style }: TabButtonProps) {
  const color = item.isSelected ? 'accent' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-label={item.label}
      aria-selected={item.isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={item.label}
      onPress={item.onPress}
      style={style}
    >
      <Icon name={item.icon} size={iconSize} color={color} />
      <Text
        color={color}
        weight={item.isSelected ? 'semibold' : 'regular'}
        numberOfLines={1}
        adjustsFontSizeToFit
        {...labelProps}
      >
        {item.label}
      </Text>
    </Touchable>
  );
}
