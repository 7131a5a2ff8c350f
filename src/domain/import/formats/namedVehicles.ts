import { splitWords } from '../cells/words';
import type { SourceVehicle } from '../sourceFile';

export interface VehicleCollector {
  /** Returns the key of the vehicle that `cells` names, and adds the vehicle if it is new. */
  addVehicle(cells: SourceVehicle['cells']): string;
  listVehicles(): SourceVehicle[];
}

/** Names that differ only in case, spacing, punctuation or diacritics mean the same vehicle. */
export function toVehicleKey(name: string): string {
  return splitWords(name).join(' ') || name;
}

/** Collects the vehicles of a format that repeats the vehicle's name on every row. */
export function createVehicleCollector(): VehicleCollector {
  const vehicles = new Map<string, SourceVehicle>();
  return {
    addVehicle(cells) {
      const key = toVehicleKey(cells.nickname ?? '');
      if (!vehicles.has(key)) {
        const nickname = cells.nickname?.replace(/\s+/g, ' ');
        vehicles.set(key, { key, cells: { ...cells, nickname } });
      }
      return key;
    },
    listVehicles: () => [...vehicles.values()],
  };
}
