import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { toCalendarDate } from '../../domain/dates';
import { useFormat } from '../../hooks/useFormat';
import { useSync } from '../../hooks/useSync';
import type { SyncState } from '../../store/syncStore';
import { useLayout } from '../../theme';

const APPEARANCES = {
  offline: { icon: 'cloud', tone: 'neutral' },
  syncing: { icon: 'arrows-rotate', tone: 'accent' },
  serverFailure: { icon: 'triangle-exclamation', tone: 'warning' },
  deviceFailure: { icon: 'triangle-exclamation', tone: 'warning' },
  connected: { icon: 'cloud', tone: 'success' },
} as const;

function getStatus({ isOffline, phase, failureSource }: SyncState): keyof typeof APPEARANCES {
  if (isOffline) return 'offline';
  if (phase === 'syncing') return 'syncing';
  return failureSource ? `${failureSource}Failure` : 'connected';
}

export function SyncStatusCard() {
  const { t } = useTranslation();
  const format = useFormat();
  const { isCompact } = useLayout();
  const status = useSync(getStatus);
  const lastSyncedAt = useSync((state) => state.lastSyncedAt);
  const requestSync = useSync((state) => state.requestSync);

  const describeTime = (epochMs: number) =>
    t('sync.status.lastSynced', {
      date: format.formatShortDate(toCalendarDate(epochMs)),
      time: dayjs(epochMs).format('HH:mm'),
    });

  const syncAction = {
    icon: 'rotate-right',
    label: t('sync.status.syncNow'),
    onPress: () => void requestSync(),
  } as const;
  const syncButton = isCompact ? (
    <Button variant="link" {...syncAction} />
  ) : (
    <IconButton color="accent" {...syncAction} />
  );

  return (
    <Card isPadded={false}>
      <ListRow
        {...APPEARANCES[status]}
        title={t(`sync.status.${status}`)}
        subtitle={lastSyncedAt === undefined ? undefined : describeTime(lastSyncedAt)}
        trailing={status !== 'offline' && syncButton}
      />
    </Card>
  );
}
