import { useTranslation } from 'react-i18next';

import type { IconName } from '../../../components/Icon';
import { ListGroup } from '../../../components/ListGroup';
import { SettingsRow } from '../../../components/SettingsRow';
import { useFormat } from '../../../hooks/useFormat';
import type { ImportStep } from '../importSteps';
import { useImportWording } from '../useImportWording';

/** Everything that the import leaves out or assumes, apart from the rows that it rejects. */
export function NoticeList({ source, assignments, summary }: ImportStep<'preview'>) {
  const { t } = useTranslation();
  const { currencyLabel, formatNumber, isolateUserText } = useFormat();
  const { describeLines, describeRowCount, joinTexts } = useImportWording();
  const { duplicateLines, notices } = summary;

  const rows: { icon: IconName; label: string; description: string }[] = [];
  if (duplicateLines.length > 0) {
    const label = t('importing.preview.duplicates', {
      number: formatNumber(duplicateLines.length),
    });
    rows.push({ icon: 'clone', label, description: describeLines(duplicateLines) });
  }
  for (const { code, lines } of notices) {
    const label = t(`importing.notice.${code}`, { currency: currencyLabel });
    rows.push({ icon: 'circle-info', label, description: describeLines(lines) });
  }
  for (const { target, vehicle, rows: skippedRows } of assignments) {
    if (target.type !== 'skip') continue;
    const label = t('importing.preview.skippedVehicle', {
      nickname: isolateUserText(vehicle.nickname),
    });
    rows.push({ icon: 'ban', label, description: describeRowCount(skippedRows.length) });
  }
  if (source.ignoredColumns.length > 0) {
    const description = joinTexts([...new Set(source.ignoredColumns)]);
    rows.push({ icon: 'table', label: t('importing.preview.ignoredColumns'), description });
  }

  if (rows.length === 0) return null;
  return (
    <ListGroup title={t('importing.preview.notices')}>
      {rows.map((row, index) => (
        <SettingsRow key={index} {...row} />
      ))}
    </ListGroup>
  );
}
