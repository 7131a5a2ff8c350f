import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

export function MissingRecord() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen width="form" header={<ScreenHeader onClose={() => navigation.goBack()} />}>
      <EmptyState
        icon="circle-question"
        tone="neutral"
        title={t('entries.missingTitle')}
        message={t('entries.missingMessage')}
        action={{ label: t('common.back'), onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
