import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { ListGroup } from '../../../components/ListGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { SettingsRow } from '../../../components/SettingsRow';
import type { RowError } from '../../../domain/import/rowReports';
import { useFormat } from '../../../hooks/useFormat';
import { describeRowError } from '../../../i18n/importMessages';
import { useImportWording } from '../useImportWording';

const INITIAL_ROW_COUNT = 5;
const PAGE_SIZE = 50;

export function RowErrorList({ rowErrors }: { rowErrors: readonly RowError[] }) {
  const { t } = useTranslation();
  const { isolateUserText } = useFormat();
  const { describeRowCount } = useImportWording();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  if (rowErrors.length === 0) return null;
  return (
    <View>
      <SectionHeader
        title={t('importing.preview.rowErrors')}
        value={describeRowCount(rowErrors.length)}
      />
      <ListGroup>
        {rowErrors.slice(0, visibleCount).map((error, index) => (
          <SettingsRow
            key={index}
            isDestructive
            icon="circle-exclamation"
            label={t('importing.line', { line: error.line })}
            description={describeRowError(t, error, isolateUserText)}
          />
        ))}
        {visibleCount < rowErrors.length && (
          <Button
            variant="link"
            label={t('importing.preview.showMore')}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </ListGroup>
    </View>
  );
}
