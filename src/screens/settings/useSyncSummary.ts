import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toCalendarDate } from '../../domain/dates';
import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useServices';
import { useSync } from '../../hooks/useSync';
import type { ColorName } from '../../theme';

const MINUTE_MS = 60_000;

/** One line about the state of sync, with the most urgent fact first. */
export function useSyncSummary(): { text: string; color: ColorName } {
  const { t } = useTranslation();
  const rejectedCount = useSync((state) => state.rejectedCount);
  const pendingCount = useSync((state) => state.pendingCount);
  const status = useSync((state) => {
    if (state.isOffline) return 'offline';
    return state.failureSource ? 'failed' : 'synced';
  });
  const time = useElapsedTimeText(useSync((state) => state.lastSyncedAt));

  if (rejectedCount > 0) {
    return { text: t('settings.syncStatus.rejected', { count: rejectedCount }), color: 'danger' };
  }
  const text =
    pendingCount > 0
      ? t('settings.syncStatus.pending', { count: pendingCount })
      : t(`settings.syncStatus.${status}`, { time });
  return { text, color: 'textSecondary' };
}

function useElapsedTimeText(epochMs: number | undefined): string {
  const { t } = useTranslation();
  const { appLifecycle, clock } = useServices();
  const { formatShortDate } = useFormat();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    const updateNow = () => setNow(clock.now());
    const timer = setInterval(updateNow, MINUTE_MS / 2);
    // Timers do not run in the background.
    const unsubscribe = appLifecycle.subscribe(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [appLifecycle, clock]);

  const time = epochMs ?? now;
  const minuteCount = Math.floor((now - time) / MINUTE_MS);
  const hourCount = Math.floor(minuteCount / 60);
  if (minuteCount < 1) return t('settings.elapsed.justNow');
  if (hourCount < 1) return t('settings.elapsed.minutes', { count: minuteCount });
  if (hourCount < 24) return t('settings.elapsed.hours', { count: hourCount });
  return formatShortDate(toCalendarDate(time));
}
