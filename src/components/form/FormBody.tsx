import { useMemo, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, spacing, useLayout } from '../../theme';
import { FormContext } from './formContext';

/** Room under the focused input for its hint or error. */
const MESSAGE_HEIGHT = 44;

interface FormBodyProps {
  isReadOnly: boolean;
  /** Stays above the keyboard, except in a short window, where it would cover the focused input. */
  footer: ReactNode;
  children: ReactNode;
}

export function FormBody({ isReadOnly, footer, children }: FormBodyProps) {
  const styles = useStyles();
  const { gutter, isShort } = useLayout();
  const insets = useSafeAreaInsets();
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const content = useRef<View>(null);
  const [footerHeight, setFooterHeight] = useState(0);

  const context = useMemo(
    () => ({
      isReadOnly,
      scrollToField(field: View) {
        if (!content.current) return;
        field.measureLayout(content.current, (_x, y) =>
          scrollView.current?.scrollTo({ y: Math.max(y - spacing.lg, 0) }),
        );
      },
    }),
    [isReadOnly],
  );

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollView}
        bottomOffset={isShort ? spacing.lg : footerHeight + MESSAGE_HEIGHT}
        keyboardShouldPersistTaps="handled"
      >
        <View
          ref={content}
          collapsable={false}
          style={[styles.content, { paddingHorizontal: gutter }]}
        >
          <FormContext value={context}>{children}</FormContext>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView enabled={!isShort} offset={{ opened: insets.bottom }}>
        <View
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={[Boolean(footer) && styles.footer, { paddingHorizontal: gutter }]}
        >
          {footer}
        </View>
      </KeyboardStickyView>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.xl },
  footer: { gap: spacing.sm, paddingVertical: spacing.md, backgroundColor: colors.background },
}));
