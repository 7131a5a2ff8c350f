import { View } from 'react-native';

import { createThemedStyles, spacing, useLayout } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { getUserTextStyle } from './userTextStyle';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  trailingIcon?: IconName;
  /** `radio` for one of a group, `checkbox` for an independent filter. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  isDisabled?: boolean;
  /** Otherwise large text can wrap to a second line. */
  isSingleLine?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  trailingIcon,
  role = 'button',
  isSelected = false,
  isDisabled = false,
  isSingleLine = false,
  accessibilityLabel = label,
}: ChipProps) {
  const styles = useStyles();
  const { isCompact } = useLayout();
  const textColor = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          isSelected && styles.selected,
          isDisabled && !isSelected && styles.disabled,
        ]}
      >
        {icon && <Icon name={icon} size={13} color={isSelected ? 'onPrimary' : 'accent'} />}
        <Text
          color={textColor}
          weight={isSelected ? 'semibold' : 'regular'}
          numberOfLines={isCompact && !isSingleLine ? 2 : 1}
          style={[styles.label, getUserTextStyle(label)]}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={11} color={textColor} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { justifyContent: 'center', paddingVertical: spacing.xs, maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 14,
    // A pill on one line, whose ends stay clear of the text on two.
    borderRadius: 24,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  disabled: { opacity: 0.6 },
  label: { flexShrink: 1 },
}));
