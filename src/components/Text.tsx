import {
  Platform,
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import { LEFT_TO_RIGHT_ISOLATE, POP_ISOLATE, RIGHT_TO_LEFT_MARK } from '../domain/bidiControls';
import { useIsRightToLeft } from '../hooks/useIsRightToLeft';
import { fontFamilies, typography, useTheme } from '../theme';
import type { ColorName, FontWeight, TextVariant } from '../theme';

const NON_ARABIC_PARAGRAPH_START = /^(?=[^\u0621-\u064a\n])/gm;

/** Large variants scale less, as the system's own titles do. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.5,
  heading: 1.7,
  subheading: 1.8,
};

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  isCentered?: boolean;
  /** Keeps the order of a plate, VIN or email in Arabic. Alignment still follows the interface. */
  isLeftToRight?: boolean;
}

/**
 * Android ignores `writingDirection`. It orders and aligns each paragraph by its first letter, so
 * one that starts with a currency code or a name would run left to right.
 */
function markParagraphsRightToLeft(children: TextProps['children']) {
  if (Platform.OS !== 'android' || typeof children !== 'string') return children;
  return children.replace(NON_ARABIC_PARAGRAPH_START, RIGHT_TO_LEFT_MARK);
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  isCentered = false,
  isLeftToRight = false,
  style,
  children,
  ...textProps
}: TextProps) {
  const { colors } = useTheme();
  const isRightToLeft = useIsRightToLeft();
  const isIsolated = isLeftToRight && isRightToLeft;
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color], writingDirection: isRightToLeft ? 'rtl' : 'ltr' },
        weight && { fontFamily: fontFamilies[weight] },
        isCentered && styles.centered,
        style,
      ]}
    >
      {isIsolated && LEFT_TO_RIGHT_ISOLATE}
      {isRightToLeft && !isLeftToRight ? markParagraphsRightToLeft(children) : children}
      {isIsolated && POP_ISOLATE}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
