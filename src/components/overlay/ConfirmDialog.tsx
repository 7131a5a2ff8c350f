import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { createThemedStyles, spacing } from '../../theme';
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
  return (
    <ModalFrame label={title} placement="center" maxWidth={400} onDismiss={() => onAnswer(false)}>
      <ScrollView contentContainerStyle={styles.content}>
        <ModalTitle title={title} />
        {message !== undefined && <Text color="textSecondary">{message}</Text>}
        <View style={styles.buttons}>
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
      </ScrollView>
    </ModalFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { gap: spacing.sm, padding: spacing.xl, backgroundColor: colors.surface },
  buttons: { gap: spacing.sm, marginTop: spacing.md },
}));
