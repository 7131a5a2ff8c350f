import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface DisclosureProps {
  label: string;
  isInitiallyOpen?: boolean;
  /** Opens the section, so that an error in it is visible. */
  hasError?: boolean;
  children: ReactNode;
}

/** A section of less common fields that opens on a tap. */
export function Disclosure({
  label,
  isInitiallyOpen = false,
  hasError = false,
  children,
}: DisclosureProps) {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  if (hasError && !isOpen) {
    setIsOpen(true);
  }
  return (
    <View>
      <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.header}>
        <Text color="textSecondary" style={styles.label}>
          {label}
        </Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={13} color="textSecondary" />
      </Touchable>
      {isOpen && <View style={styles.content}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  label: { flex: 1 },
  content: { gap: spacing.md, paddingTop: spacing.xs },
});
