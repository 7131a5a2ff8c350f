import { useState } from 'react';

export interface BucketSelection<Bucket> {
  selectedBucket: Bucket | undefined;
  selectedIndex: number | undefined;
  selectIndex: (index: number | undefined) => void;
}

/** The touched bucket of a chart. It is held by key, so it survives a sync that adds buckets. */
export function useBucketSelection<Bucket extends { key: string }>(
  buckets: readonly Bucket[],
): BucketSelection<Bucket> {
  const [selectedKey, setSelectedKey] = useState<string>();
  const index = buckets.findIndex(({ key }) => key === selectedKey);
  return {
    selectedBucket: buckets[index],
    selectedIndex: index < 0 ? undefined : index,
    selectIndex: (nextIndex) =>
      setSelectedKey(nextIndex === undefined ? undefined : buckets[nextIndex]?.key),
  };
}
