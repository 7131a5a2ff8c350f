import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';

const MAX_LISTED_LINE_COUNT = 8;

export function useImportWording() {
  const { t } = useTranslation();
  const { formatNumber, isolateUserText } = useFormat();
  const separator = t('importing.listSeparator');
  return {
    describeRowCount: (count: number) =>
      t('importing.rowCount', { count, number: formatNumber(count) }),
    describeRecordCount: (count: number) =>
      t('importing.recordCount', { count, number: formatNumber(count) }),
    /** Joins names or values that can be in either script, such as those from the user's file. */
    joinTexts: (texts: readonly string[]) => texts.map(isolateUserText).join(separator),
    /** `Lines 2, 3, 4 and 12 more` */
    describeLines: (lines: readonly number[]) => {
      const listed = lines.slice(0, MAX_LISTED_LINE_COUNT);
      const text = t('importing.lines', { count: listed.length, lines: listed.join(separator) });
      const moreCount = lines.length - listed.length;
      return moreCount === 0
        ? text
        : t('importing.moreLines', { lines: text, moreCount: formatNumber(moreCount) });
    },
  };
}
