import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/ChipGroup';
import { HeroCard } from '../../components/HeroCard';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { buildExportCsv, countExportedRecords } from '../../domain/export/buildExportCsv';
import type { VehicleHistory } from '../../domain/records';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { useToday } from '../../hooks/useToday';
import { spacing } from '../../theme';
import { yieldToRenderer } from '../../utils/yieldToRenderer';
import { RecordCounts } from '../importing/RecordCounts';
import { useImportWording } from '../importing/useImportWording';

const ALL_VEHICLES = 'all';

interface ExportContentProps {
  header: ReactNode;
  histories: ReadonlyMap<string, VehicleHistory>;
}

export function ExportContent({ header, histories }: ExportContentProps) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { currency } = useSettings();
  const today = useToday();
  const { describeRecordCount } = useImportWording();
  const [vehicleId, setVehicleId] = useState(ALL_VEHICLES);
  const [status, setStatus] = useState<'idle' | 'sharing' | 'failed'>('idle');

  const allHistories = [...histories.values()];
  const chosenHistory = histories.get(vehicleId);
  const exportedHistories = chosenHistory ? [chosenHistory] : allHistories;
  const counts = countExportedRecords(exportedHistories);
  const recordCount = Object.values(counts).reduce((sum, count) => sum + count);

  async function shareFile(): Promise<void> {
    setStatus('sharing');
    await yieldToRenderer();
    try {
      await sharing.shareTextFile({
        fileName: `${['Sijil', chosenHistory?.vehicle.nickname, today].filter(Boolean).join(' ')}.csv`,
        mimeType: 'text/csv',
        text: buildExportCsv(exportedHistories, currency),
      });
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }

  const footer = (
    <>
      {status === 'failed' && <Banner isAlert tone="danger" message={t('exporting.failure')} />}
      <Button
        icon="share-nodes"
        label={t('exporting.share')}
        isLoading={status === 'sharing'}
        onPress={() => void shareFile()}
      />
    </>
  );
  return (
    <Screen width="form" header={header} footer={footer}>
      {allHistories.length > 1 && (
        <ChipGroup
          label={t('exporting.vehicles')}
          options={[
            { value: ALL_VEHICLES, label: t('exporting.allVehicles') },
            ...allHistories.map(({ vehicle }) => ({ value: vehicle.id, label: vehicle.nickname })),
          ]}
          value={chosenHistory ? vehicleId : ALL_VEHICLES}
          onChange={setVehicleId}
        />
      )}
      <HeroCard watermark="file-csv">
        <Text variant="caption" color="onHero">
          {t('exporting.format')}
        </Text>
        <Text variant="title" color="onHero">
          {describeRecordCount(recordCount)}
        </Text>
        <Text variant="caption" color="onHero" style={styles.description}>
          {t('exporting.description')}
        </Text>
      </HeroCard>
      <RecordCounts
        title={t('exporting.contents')}
        counts={{ ...counts, vehicles: exportedHistories.length }}
      />
      <Banner message={t('exporting.photosNote')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  description: { marginTop: spacing.sm },
});
