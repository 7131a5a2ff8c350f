import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing, useLayout } from '../../theme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { ModalFrame } from './ModalFrame';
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
          <Text role="heading" variant="subheading" style={styles.title}>
            {title}
          </Text>
          <IconButton
            icon="xmark"
            color="textSecondary"
            label={t('common.close')}
            onPress={onClose}
          />
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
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
