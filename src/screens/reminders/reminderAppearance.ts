import type { IconName } from '../../components/Icon';
import type { Reminder, ReminderCategory, ReminderStatus } from '../../domain/records';
import type { HealthLevel } from '../../domain/reminders/health';
import type { Tone } from '../../theme';

const CATEGORY_ICONS: Record<ReminderCategory, IconName> = {
  oil: 'oil-can',
  tyres: 'arrows-rotate',
  brakes: 'compact-disc',
  battery: 'car-battery',
  airConditioning: 'snowflake',
  insurance: 'shield-halved',
  registration: 'id-card',
  inspection: 'clipboard-check',
  other: 'bell',
};

export const STATUS_TONES: Record<ReminderStatus, Tone> = {
  upcoming: 'success',
  dueSoon: 'warning',
  overdue: 'danger',
  done: 'neutral',
};

export const HEALTH_TONES: Record<HealthLevel, Tone> = {
  good: 'success',
  dueSoon: 'warning',
  overdue: 'danger',
};

export function getReminderIcon({ category }: Pick<Reminder, 'category'>): IconName {
  return CATEGORY_ICONS[category ?? 'other'];
}
