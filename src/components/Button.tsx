import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, radii, sizes, spacing, useTheme, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'tinted' | 'link' | 'danger';

const CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  secondary: 'text',
  tinted: 'accent',
  link: 'accent',
  danger: 'danger',
};

/** What a component needs to draw a button for its parent. */
export interface ButtonAction {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  /** `tinted` and `link` buttons are small by default. */
  size?: 'large' | 'small';
  /** Replaces the colour of the label and icon, for a link on a tinted background. */
  color?: ColorName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, where the label needs its context. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = variant === 'tinted' || variant === 'link' ? 'small' : 'large',
  color = CONTENT_COLORS[variant],
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isLarge = size === 'large';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isLarge && styles.large,
        styles[variant],
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} color={color} size={isLarge ? 16 : 13} />}
      <Text
        variant={isLarge ? 'bodyStrong' : 'body'}
        weight="semibold"
        color={color}
        isCentered={variant !== 'link'}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  large: { minHeight: sizes.control },
  primary: { backgroundColor: colors.primary },
  secondary: { borderWidth: 1, borderColor: colors.controlBorder },
  tinted: { backgroundColor: tints.accent },
  link: { paddingHorizontal: 0, gap: spacing.xs },
  danger: { backgroundColor: tints.danger },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
}));
