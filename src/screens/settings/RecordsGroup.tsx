import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsPro, useRequirePro } from '../../hooks/useEntitlement';
import { useFormat } from '../../hooks/useFormat';
import { useSync } from '../../hooks/useSync';

export function RecordsGroup() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatNumber } = useFormat();
  const isPro = useIsPro();
  const requirePro = useRequirePro();
  const unsyncedCount = useSync((state) => state.pendingCount + state.rejectedCount);

  return (
    <ListGroup title={t('settings.sections.records')}>
      <SettingsRow
        icon="cloud-arrow-up"
        label={t('sync.title')}
        value={unsyncedCount > 0 ? formatNumber(unsyncedCount) : undefined}
        onPress={() => navigation.navigate('UnsyncedChanges')}
      />
      <SettingsRow
        icon="file-import"
        label={t('settings.import')}
        onPress={() => navigation.navigate('Import')}
      />
      <SettingsRow
        icon="file-csv"
        label={t('settings.exportCsv')}
        value={isPro ? undefined : t('settings.proBadge')}
        onPress={() => requirePro('export', () => navigation.navigate('Export'))}
      />
    </ListGroup>
  );
}
