import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, useLayout } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface SettingsRowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'disabled'> {
  label: string;
  icon?: IconName;
  description?: string;
  value?: string;
  /** Replaces the chevron. It must not be a control. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function SettingsRow({
  label,
  icon,
  description,
  value,
  trailing,
  isDestructive = false,
  onPress,
  ...controlProps
}: SettingsRowProps) {
  const { isCompact } = useLayout();
  const isUnderDescription = isCompact && description !== undefined;
  const valueText = value !== undefined && (
    <Text
      variant={isUnderDescription ? 'label' : 'caption'}
      color="textSecondary"
      style={!isCompact && styles.value}
    >
      {value}
    </Text>
  );
  const content = (
    <>
      {icon && !isCompact && <Icon name={icon} color={isDestructive ? 'danger' : 'accent'} />}
      <View style={styles.labels}>
        <Text color={isDestructive ? 'danger' : 'text'}>{label}</Text>
        {description !== undefined && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
        {isCompact && valueText}
      </View>
      {!isCompact && valueText}
      {trailing ?? (onPress && <Icon name="chevron-right" size={13} color="textSecondary" />)}
    </>
  );

  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={value === undefined ? label : `${label}, ${value}`}
      accessibilityHint={description}
      {...controlProps}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  labels: { flex: 1 },
  value: { maxWidth: '45%' },
});
