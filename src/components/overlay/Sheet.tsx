import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing, useLayout } from '../../theme';
import { IconButton } from '../IconButton';
import { ModalFrame } from './ModalFrame';
import { ModalTitle } from './ModalTitle';
import { Portal } from './Portal';

export interface SheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet on a phone and a centred panel on a tablet. */
export function Sheet({ isVisible, title, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  if (!isVisible) {
    return null;
  }
  return (
    <Portal>
      <ModalFrame label={title} placement={isTablet ? 'center' : 'bottom'} onDismiss={onClose}>
        <View style={styles.header}>
          <ModalTitle title={title} style={styles.title} />
          <IconButton
            icon="xmark"
            color="textSecondary"
            label={t('common.close')}
            onPress={onClose}
          />
        </View>
        <ScrollView
          // Content that fits does not scroll, which leaves a drag on it to the sheet.
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      </ModalFrame>
    </Portal>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
