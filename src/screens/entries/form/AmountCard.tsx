import { useState } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { Pressable, StyleSheet, TextInput, View } from 'react-native';

import { FieldError } from '../../../components/form/FieldError';
import { formatNumberText } from '../../../components/form/NumberField';
import { useField, type FieldProps } from '../../../components/form/useField';
import { useKeyboardProps } from '../../../components/form/useKeyboardProps';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useFormat } from '../../../hooks/useFormat';
import { useIsRightToLeft } from '../../../hooks/useIsRightToLeft';
import { useServices } from '../../../hooks/useServices';
import { radii, spacing, typography, useLayout, useTheme, type Tone } from '../../../theme';

const MAX_FONT_SCALE = 1.3;
const MAX_INPUT_LENGTH = 13;

interface AmountCardProps<Input extends FieldValues, Output> extends FieldProps<Input, Output> {
  tone: Tone;
  autoFocus?: boolean;
  nextField?: FieldPath<NoInfer<Input>>;
  onChangeText?: () => void;
  onBlur?: () => void;
}

/** The large amount field at the top of an entry form. */
export function AmountCard<Input extends FieldValues, Output>({
  form,
  name,
  label,
  tone,
  autoFocus,
  nextField,
  onChangeText,
  onBlur,
}: AmountCardProps<Input, Output>) {
  const { colors, tints } = useTheme();
  const format = useFormat();
  const keyboardProps = useKeyboardProps(nextField ? 'next' : 'done');
  const isRightToLeft = useIsRightToLeft();
  const { decimalSeparator } = useServices().deviceLocale;
  const { frameRef, inputRef, error, isReadOnly, ...field } = useField(form, name);
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error && `${label}: ${error}`);

  const text: string = isFocused
    ? field.value
    : formatNumberText(field.value, 'amount', decimalSeparator);
  // The largest amount fills a narrow screen at its unscaled size.
  const maxFontScale = useLayout().isNarrow ? 1 : MAX_FONT_SCALE;
  const placeholder = format.formatAmount(0);
  const focusColor = isFocused ? colors[tone] : colors.transparent;

  return (
    <Pressable
      ref={frameRef}
      // The whole card is the input's touch target, and no control of its own.
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current?.focus()}
      collapsable={false}
      style={[
        styles.card,
        { backgroundColor: tints[tone], borderColor: error ? colors.danger : focusColor },
      ]}
    >
      <View style={styles.labelLine}>
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
        {!isReadOnly && <Icon name="pen" size={14} color={tone} />}
      </View>
      <View style={styles.amountLine}>
        <Text
          aria-hidden
          variant="display"
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScale}
          style={styles.widthSpacer}
        >
          {text || placeholder}
        </Text>
        <Text variant="bodyStrong" color={tone} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {format.currencyLabel}
        </Text>
        <TextInput
          ref={inputRef}
          aria-label={label}
          accessibilityHint={error}
          value={text}
          placeholder={placeholder}
          placeholderTextColor={colors.textSecondary}
          {...keyboardProps}
          inputMode="decimal"
          maxLength={MAX_INPUT_LENGTH}
          maxFontSizeMultiplier={maxFontScale}
          readOnly={isReadOnly}
          autoFocus={autoFocus}
          // The selection follows the focus asynchronously and could cover the first typed digit.
          selectTextOnFocus={!autoFocus}
          submitBehavior={nextField ? 'submit' : 'blurAndSubmit'}
          onSubmitEditing={nextField && (() => form.setFocus(nextField))}
          onChangeText={(typedText) => {
            field.onChange(typedText);
            onChangeText?.();
          }}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            field.onBlur();
            onBlur?.();
          }}
          // Unlike Text, TextInput aligns by physical side.
          style={[
            styles.input,
            { color: colors[tone], textAlign: isRightToLeft ? 'right' : 'left' },
          ]}
        />
      </View>
      {error !== undefined && <FieldError message={error} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.card, borderWidth: 1 },
  labelLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  amountLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  // The input covers the line. This invisible copy of its text positions the currency after it.
  widthSpacer: { opacity: 0, flexShrink: 1 },
  input: {
    ...StyleSheet.absoluteFill,
    width: '100%',
    padding: 0,
    // With Android's font padding the text is taller than the line and sits below the currency.
    includeFontPadding: false,
    fontFamily: typography.display.fontFamily,
    fontSize: typography.display.fontSize,
    writingDirection: 'ltr',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
