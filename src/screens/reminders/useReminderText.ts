import { useTranslation } from 'react-i18next';

import type { DistanceUnit, Reminder } from '../../domain/records';
import type { DuePoint } from '../../domain/reminders/assessment';
import { useFormat } from '../../hooks/useFormat';

/** Beyond this, a date is easier to read than a number of days. */
const MAX_COUNTED_DAYS = 90;

/** The wording of a reminder's due points and repeat, for a vehicle that counts in `unit`. */
export function useReminderText(unit: DistanceUnit) {
  const { t } = useTranslation();
  const { formatDistance, formatShortDate, formatDate } = useFormat();

  function formatSpan(point: DuePoint): string {
    return point.kind === 'date'
      ? t('reminders.days', { count: Math.abs(point.remainingDays) })
      : formatDistance(Math.abs(point.remainingDistance), unit);
  }

  function joinAlternatives(first: string | undefined, second: string | undefined) {
    return first && second ? t('reminders.either', { first, second }) : (first ?? second);
  }

  /** `Overdue by 250 km`, `Due in 12 days`, `In 3,096 km`. */
  function describeUrgency(point: DuePoint): string {
    const span = formatSpan(point);
    if (point.kind === 'distance') {
      if (point.remainingDistance === 0) return t('reminders.due.now');
    } else if (point.remainingDays === 0) {
      return t('reminders.due.today');
    } else if (point.remainingDays === 1) {
      return t('reminders.due.tomorrow');
    } else if (point.remainingDays > MAX_COUNTED_DAYS) {
      return t('reminders.due.on', { date: formatShortDate(point.dueDate) });
    }
    if (point.status === 'overdue') return t(`reminders.due.overdueBy.${point.kind}`, { span });
    return t(point.status === 'dueSoon' ? 'reminders.due.soonIn' : 'reminders.due.in', { span });
  }

  function appendDate(text: string, point: DuePoint): string {
    if (point.kind === 'date') {
      const isCounted = point.remainingDays > 0 && point.remainingDays <= MAX_COUNTED_DAYS;
      return isCounted ? `${text} · ${formatShortDate(point.dueDate)}` : text;
    }
    if (!point.forecastDate) return text;
    return `${text} · ${t('reminders.due.around', { date: formatShortDate(point.forecastDate) })}`;
  }

  /** `Due in 12 days · 22 Jan`, `In 3,750 km · around 8 Mar`. */
  function describeUrgencyWithDate(point: DuePoint): string {
    return appendDate(describeUrgency(point), point);
  }

  /** Like `describeUrgencyWithDate`, but names a due point that has passed. */
  function describeDuePoint(point: DuePoint): string {
    if (point.status !== 'overdue') return describeUrgencyWithDate(point);
    return point.kind === 'date'
      ? t('reminders.due.wasDueOn', { date: formatShortDate(point.dueDate) })
      : t('reminders.due.wasDueAt', { odometer: formatDistance(point.dueOdometer, unit) });
  }

  /** The second due point of a reminder: `Or on 6 Aug`, `Or in 3,750 km · around 8 Mar`. */
  function describeAlternative(point: DuePoint): string {
    if (point.status === 'overdue') return describeDuePoint(point);
    return point.kind === 'date'
      ? t('reminders.due.orOn', { date: formatShortDate(point.dueDate) })
      : appendDate(t('reminders.due.orIn', { span: formatSpan(point) }), point);
  }

  /** `6 Aug 2026 or 11,540 km`. */
  function describeDueValues({ dueDate, dueOdometer }: Reminder): string | undefined {
    return joinAlternatives(
      dueDate && formatDate(dueDate),
      dueOdometer === undefined ? undefined : formatDistance(dueOdometer, unit),
    );
  }

  /** `Every 6 months or 5,000 km`. */
  function describeRepeat({ repeatMonths, repeatDistance }: Reminder): string {
    const interval = joinAlternatives(
      repeatMonths === undefined ? undefined : t('reminders.months', { count: repeatMonths }),
      repeatDistance === undefined ? undefined : formatDistance(repeatDistance, unit),
    );
    return interval ? t('reminders.repeat.every', { interval }) : t('reminders.repeat.never');
  }

  return {
    describeUrgency,
    describeUrgencyWithDate,
    describeDuePoint,
    describeAlternative,
    describeDueValues,
    describeRepeat,
  };
}
