import { useMemo } from 'react';

import type { Granularity } from '../../domain/analytics/buckets';
import { getMonthKey } from '../../domain/dates';
import { useFormat } from '../../hooks/useFormat';

/** An axis of more months than this would repeat their names, so its labels add the year. */
const MAX_UNIQUE_MONTHS_MS = 365 * 24 * 60 * 60 * 1000;

/** Formats the bucket `keys`, oldest first, of a chart. */
export function useBucketLabels(granularity: Granularity, buckets: readonly { key: string }[]) {
  const format = useFormat();

  const axisLabels = useMemo(() => {
    const times = buckets.map(({ key }) => Date.parse(key));
    const hasYear = Math.max(...times) - Math.min(...times) >= MAX_UNIQUE_MONTHS_MS;
    return buckets.map(({ key }) => {
      if (granularity === 'year') return key;
      const month = format.formatShortMonth(getMonthKey(key));
      return hasYear ? `${month} ${key.slice(0, 4)}` : month;
    });
  }, [granularity, buckets, format]);

  function formatBucket(key: string): string {
    if (granularity === 'year') return key;
    return granularity === 'month' ? format.formatMonth(key) : format.formatDate(key);
  }

  return { axisLabels, formatBucket };
}
