import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { createThemedStyles, spacing, useLayout } from '../../theme';
import { Button } from '../Button';
import { Text } from '../Text';
import { ModalFrame } from './ModalFrame';
import { ModalTitle } from './ModalTitle';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onAnswer,
}: ConfirmOptions & { onAnswer: (isConfirmed: boolean) => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const padding = useLayout().isCompact ? spacing.lg : spacing.xl;
  return (
    <ModalFrame label={title} placement="center" maxWidth={400} onDismiss={() => onAnswer(false)}>
      {/* Only the text scrolls, so the buttons stay in view with large text. */}
      <ScrollView
        tabIndex={0}
        alwaysBounceVertical={false}
        style={styles.surface}
        contentContainerStyle={[styles.text, { paddingHorizontal: padding, paddingTop: padding }]}
      >
        <ModalTitle title={title} />
        {message !== undefined && <Text color="textSecondary">{message}</Text>}
      </ScrollView>
      <View
        style={[
          styles.surface,
          styles.buttons,
          { paddingHorizontal: padding, paddingBottom: padding },
        ]}
      >
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          onPress={() => onAnswer(true)}
        />
        <Button
          variant="secondary"
          label={cancelLabel ?? t('common.cancel')}
          onPress={() => onAnswer(false)}
        />
      </View>
    </ModalFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  surface: { backgroundColor: colors.surface },
  text: { gap: spacing.sm, paddingBottom: spacing.sm },
  buttons: { gap: spacing.sm, paddingTop: spacing.md },
}));
