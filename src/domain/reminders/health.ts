import type { ReminderStatus } from '../records';

export const MAX_HEALTH_SCORE = 100;
const OVERDUE_PENALTY = 25;
const DUE_SOON_PENALTY = 10;
const MIN_GOOD_SCORE = 75;
const MIN_DUE_SOON_SCORE = 40;

export type HealthLevel = 'good' | 'dueSoon' | 'overdue';

export interface Health {
  score: number;
  level: HealthLevel;
  overdueCount: number;
  dueSoonCount: number;
}

function getHealthLevel(score: number): HealthLevel {
  if (score >= MIN_GOOD_SCORE) return 'good';
  return score >= MIN_DUE_SOON_SCORE ? 'dueSoon' : 'overdue';
}

export function calculateHealth(statuses: readonly ReminderStatus[]): Health {
  const overdueCount = statuses.filter((status) => status === 'overdue').length;
  const dueSoonCount = statuses.filter((status) => status === 'dueSoon').length;
  const penalty = overdueCount * OVERDUE_PENALTY + dueSoonCount * DUE_SOON_PENALTY;
  const score = Math.max(0, MAX_HEALTH_SCORE - penalty);
  return { score, level: getHealthLevel(score), overdueCount, dueSoonCount };
}
