import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormBody } from '../../components/form/FormBody';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme';
import type { ImportFlow } from './useImportFlow';

interface StepScreenProps {
  flow: ImportFlow;
  title?: string;
  message?: string;
  footer?: ReactNode;
  /** Keeps the focused input and `footer` above the keyboard. */
  hasInputs?: boolean;
  children: ReactNode;
}

/** The frame of every step. Back returns to the previous step, and the first and last step close. */
export function StepScreen({ flow, title, message, footer, hasInputs, children }: StepScreenProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isolateUserText } = useFormat();
  useAnnouncement(title);

  const fileName = flow.step.name === 'pick' && !flow.progress ? undefined : flow.fileName;
  const buttonProps = flow.canGoBack
    ? { onBack: flow.goBack }
    : { onClose: () => navigation.goBack() };
  const header = (
    <ScreenHeader
      title={t('importing.title')}
      subtitle={fileName && isolateUserText(fileName)}
      {...buttonProps}
    />
  );
  const content = (
    <>
      {title !== undefined && (
        <View style={styles.introduction}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {message !== undefined && <Text color="textSecondary">{message}</Text>}
        </View>
      )}
      {children}
    </>
  );

  if (hasInputs) {
    return (
      <Screen width="form" layout="fixed" header={header}>
        <FormBody isReadOnly={false} footer={footer}>
          {content}
        </FormBody>
      </Screen>
    );
  }
  return (
    <Screen width="form" header={header} footer={footer}>
      {content}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, marginBottom: spacing.xs },
});
