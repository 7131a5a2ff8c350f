import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { OptionSheet } from '../../../components/overlay/OptionSheet';
import { getColumnLetter, listFields } from '../../../domain/import/csv/table';
import {
  SPREADSHEET_COLUMNS,
  type SpreadsheetField,
} from '../../../domain/import/formats/spreadsheetColumns';
import {
  assignColumn,
  isMappingComplete,
  listColumns,
} from '../../../domain/import/formats/spreadsheetTable';
import { StepScreen } from '../StepScreen';
import type { StepProps } from '../useImportFlow';
import { useImportWording } from '../useImportWording';

const IGNORED = 'ignored';

export function ColumnsStep({ step, flow }: StepProps<'columns'>) {
  const { t } = useTranslation();
  const { joinTexts } = useImportWording();
  const [editedIndex, setEditedIndex] = useState<number>();
  const { spreadsheet } = step;
  const isComplete = isMappingComplete(spreadsheet.columns);

  const describeField = (field?: SpreadsheetField) =>
    t(field ? `importing.field.${field}` : 'importing.columns.ignore');
  const columns = listColumns(spreadsheet).map((column) => ({
    ...column,
    name: column.name || t('importing.columns.unnamed', { letter: getColumnLetter(column.index) }),
  }));
  const editedColumn = columns.find(({ index }) => index === editedIndex);

  const footer = (
    <>
      {!isComplete && <Banner tone="warning" message={t('importing.columns.incomplete')} />}
      <Button
        label={t('importing.continue')}
        isDisabled={!isComplete}
        onPress={() => flow.confirmColumns(step)}
      />
    </>
  );
  return (
    <StepScreen
      flow={flow}
      title={t('importing.columns.title')}
      message={t('importing.columns.message')}
      footer={footer}
    >
      <ListGroup>
        {columns.map(({ index, name, field, sampleValues }) => (
          <ListRow
            key={index}
            title={name}
            subtitle={joinTexts(sampleValues) || t('importing.columns.empty')}
            detail={
              <Badge
                label={describeField(field)}
                tone={field ? 'success' : 'neutral'}
                icon={field ? 'check' : 'ban'}
              />
            }
            accessibilityLabel={`${name}, ${describeField(field)}`}
            onPress={() => setEditedIndex(index)}
          />
        ))}
      </ListGroup>
      {editedColumn && (
        <OptionSheet<SpreadsheetField | typeof IGNORED>
          isVisible
          title={editedColumn.name}
          options={[
            { value: IGNORED, label: describeField() },
            ...listFields(SPREADSHEET_COLUMNS).map((value) => ({
              value,
              label: describeField(value),
            })),
          ]}
          value={editedColumn.field ?? IGNORED}
          onClose={() => setEditedIndex(undefined)}
          onSelect={(value) => {
            const field = value === IGNORED ? undefined : value;
            flow.replaceStep({
              ...step,
              spreadsheet: assignColumn(spreadsheet, editedColumn.index, field),
            });
          }}
        />
      )}
    </StepScreen>
  );
}
