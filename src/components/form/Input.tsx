import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useIsRightToLeft } from '../../hooks/useIsRightToLeft';
import { fontFamilies, sizes, spacing, typography, useTheme } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { useControlStyle } from './useControlStyle';
import { useKeyboardProps } from './useKeyboardProps';

const INPUT_PADDING = 14;

export interface InputProps extends Omit<TextInputProps, 'style' | 'secureTextEntry'> {
  ref?: Ref<TextInput>;
  /** The name that screen readers announce. */
  label: string;
  icon?: IconName;
  /** A unit or currency. */
  suffix?: string;
  trailing?: ReactNode;
  /** Hides the text, with a button that shows it. */
  isPassword?: boolean;
  /** For numbers, plates, VINs and emails. */
  isLeftToRight?: boolean;
  hasError?: boolean;
}

/** A text box that belongs to no form, such as a search box. Forms use `TextField`. */
export function Input({
  label,
  icon,
  suffix,
  trailing,
  isPassword = false,
  isLeftToRight = false,
  hasError = false,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const keyboardProps = useKeyboardProps(inputProps.returnKeyType);
  const isRightToLeft = useIsRightToLeft();
  const [isFocused, setIsFocused] = useState(false);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const isReadOnly = inputProps.readOnly ?? false;
  const controlStyle = useControlStyle({ isFocused, hasError, isReadOnly });

  return (
    <View style={controlStyle}>
      {icon && <Icon name={icon} size={14} color="textSecondary" style={styles.icon} />}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        secureTextEntry={isPassword && !isPasswordVisible}
        {...keyboardProps}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          {
            color: colors.text,
            // Unlike Text, TextInput aligns by physical side.
            textAlign: isRightToLeft ? 'right' : 'left',
            writingDirection: isRightToLeft && !isLeftToRight ? 'rtl' : 'ltr',
          },
        ]}
      />
      {suffix !== undefined && (
        <Text variant="caption" color="textSecondary" style={styles.suffix}>
          {suffix}
        </Text>
      )}
      {isPassword && (
        <IconButton
          icon={isPasswordVisible ? 'eye-slash' : 'eye'}
          color="textSecondary"
          label={t(isPasswordVisible ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setIsPasswordVisible(!isPasswordVisible)}
        />
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { marginStart: INPUT_PADDING, marginEnd: -spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingHorizontal: INPUT_PADDING,
    paddingVertical: spacing.sm,
    fontFamily: fontFamilies.regular,
    fontSize: typography.bodyStrong.fontSize,
    // The box around the input draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingVertical: spacing.md, textAlignVertical: 'top' },
  suffix: { marginStart: -spacing.sm, marginEnd: INPUT_PADDING },
});
