import { ENTRY_TABLES, type VehicleHistory } from './records';

/** How many of a table's newest records are inspected, so that a long history costs nothing. */
const RECENT_RECORD_COUNT = 20;

function getLastSavedAt(history: VehicleHistory): string {
  return [...ENTRY_TABLES, 'odometerReadings' as const]
    .flatMap((table) =>
      history[table].slice(-RECENT_RECORD_COUNT).map(({ updatedAt }) => updatedAt),
    )
    .reduce((latest, savedAt) => (savedAt > latest ? savedAt : latest), history.vehicle.createdAt);
}

/** The vehicle that was added, or had a recent entry saved, last. Undefined without vehicles. */
export function findLastUsedVehicleId(histories: readonly VehicleHistory[]): string | undefined {
  let lastUsed: { id: string; savedAt: string } | undefined;
  for (const history of histories) {
    const savedAt = getLastSavedAt(history);
    if (!lastUsed || savedAt > lastUsed.savedAt) lastUsed = { id: history.vehicle.id, savedAt };
  }
  return lastUsed?.id;
}
