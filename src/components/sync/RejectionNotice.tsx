import { useTranslation } from 'react-i18next';

import { useRecords } from '../../hooks/useRecords';
import { Banner } from '../Banner';
import { useRejectionActions } from './useRejectionActions';

interface RejectionNoticeProps {
  recordId: string | undefined;
  /** After a discard the record has the server's values or no longer exists, so a form closes. */
  onDiscarded?: () => void;
}

/** Says why the server rejected the record, with Retry and Discard. Otherwise renders nothing. */
export function RejectionNotice({ recordId, onDiscarded }: RejectionNoticeProps) {
  const { t } = useTranslation();
  const { retryChanges, discardChanges, getUpgradeAction } = useRejectionActions();
  const change = useRecords(({ syncMarks, unsyncedChanges }) =>
    recordId && syncMarks.get(recordId)?.status === 'rejected'
      ? unsyncedChanges.find(({ record }) => record.id === recordId)
      : undefined,
  );
  if (!change?.rejectionCode) return null;

  const upgradeAction = getUpgradeAction(change);
  const handleDiscard = async () => {
    if (await discardChanges([change])) onDiscarded?.();
  };

  return (
    <Banner
      tone="danger"
      title={t('sync.rejectionTitle')}
      message={t(`sync.rejections.${change.rejectionCode}`)}
      actions={[
        ...(upgradeAction ? [upgradeAction] : []),
        { label: t('common.retry'), onPress: () => retryChanges([change]) },
        { label: t('sync.discard'), onPress: () => void handleDiscard() },
      ]}
    />
  );
}
