import { Platform, View, type ViewProps } from 'react-native';

/** iOS has no trait for `tablist`. VoiceOver announces tabs inside a `tabbar`, which Android rejects. */
const ROLE_PROPS = Platform.select<ViewProps>({
  ios: { accessibilityRole: 'tabbar', collapsable: false },
  default: { role: 'tablist' },
});

export function TabList(props: Pick<ViewProps, 'style' | 'children'>) {
  return <View {...ROLE_PROPS} {...props} />;
}
