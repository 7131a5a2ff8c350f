import { StyleSheet, View } from 'react-native';

import type { DirectionProviderComponent } from './platform';

export const NativeDirectionProvider: DirectionProviderComponent = ({ direction, children }) => (
  <View style={[styles.container, { direction }]}>{children}</View>
);

const styles = StyleSheet.create({ container: { flexGrow: 1, flexShrink: 1 } });
