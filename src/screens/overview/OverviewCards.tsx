import { StyleSheet, View } from 'react-native';

import type { VehicleHistory } from '../../domain/records';
import { useIsPro } from '../../hooks/useEntitlement';
import { useReminderAssessment } from '../../hooks/useReminderAssessment';
import { spacing, useLayout } from '../../theme';
import { ConsumptionCard } from '../analytics/ConsumptionCard';
import { AlertCard } from './AlertCard';
import { ComingUp } from './ComingUp';
import { CostSummary } from './CostSummary';
import { HealthCard } from './HealthCard';
import { OdometerCard } from './OdometerCard';
import { RecentEntries } from './RecentEntries';
import { RecordLinks } from './RecordLinks';

export function OverviewCards({ history }: { history: VehicleHistory }) {
  const { isTablet, hasColumns } = useLayout();
  const hasChart = useIsPro() && isTablet;
  const assessment = useReminderAssessment(history);
  const { vehicle } = history;
  const alerts = assessment.open.filter(({ nearest }) => nearest.status !== 'upcoming');

  const condition = (
    <>
      <HealthCard assessment={assessment} />
      {alerts.map((alert) => (
        <AlertCard key={alert.reminder.id} openReminder={alert} unit={vehicle.unit} />
      ))}
      <OdometerCard history={history} />
    </>
  );
  const activity = (
    <>
      <CostSummary history={history} />
      <RecentEntries history={history} />
      {hasChart && <ConsumptionCard history={history} />}
    </>
  );
  const comingUp = <ComingUp vehicle={vehicle} open={assessment.open} />;
  const links = <RecordLinks vehicleId={vehicle.id} />;

  if (!hasColumns) {
    return (
      <>
        {condition}
        {activity}
        {comingUp}
        {links}
      </>
    );
  }
  // The links go into the shorter column. The chart has no plot before the second fill.
  const isActivityTaller = hasChart && history.fuelEntries.length > 1;
  return (
    <View style={styles.columns}>
      <View style={styles.column}>
        {condition}
        {comingUp}
        {isActivityTaller && links}
      </View>
      <View style={styles.column}>
        {activity}
        {!isActivityTaller && links}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.lg },
  column: { flex: 1, gap: spacing.md },
});
