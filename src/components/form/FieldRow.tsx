import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useLayout } from '../../theme';

/** Fields side by side in equal columns. They stack when large text leaves no room. */
export function FieldRow({ children }: { children: ReactNode }) {
  const { isCompact } = useLayout();
  return (
    <View style={[styles.fields, !isCompact && styles.row]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((field) => (
          <View key={field.key} style={!isCompact && styles.column}>
            {field}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
