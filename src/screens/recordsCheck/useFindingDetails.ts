import { useTranslation } from 'react-i18next';

import type { ButtonAction } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { calculateConsumption, type FuelUsage } from '../../domain/consumption';
import { getEntryCost, getEntryDate } from '../../domain/entries';
import { toCents } from '../../domain/money';
import type { VehicleHistory } from '../../domain/records';
import type { Finding } from '../../domain/recordsCheck/findings';
import { buildExtraDigitFix, buildMissedFillFix } from '../../domain/recordsCheck/fixes';
import { resolveVehicleUnits } from '../../domain/units';
import { useFormat } from '../../hooks/useFormat';
import { useUndoableDelete } from '../../hooks/usePendingDeletions';
import { useSaveWithUndo } from '../../hooks/useSaveWithUndo';

interface FindingDetails {
  icon: IconName;
  title: string;
  explanation: string;
  fix: ButtonAction;
}

/** `openRecord` is the fix where only the user knows the right value. */
export function useFindingDetails(
  finding: Finding,
  history: VehicleHistory,
  openRecord: () => void,
): FindingDetails {
  const { t } = useTranslation();
  const format = useFormat();
  const saveWithUndo = useSaveWithUndo();
  const deleteWithUndo = useUndoableDelete();
  const { vehicle } = history;
  const unit = resolveVehicleUnits(vehicle).consumption;
  const message = t('recordsCheck.fixed');
  const formatDistance = (distance: number) => format.formatDistance(distance, vehicle.unit);
  const formatUsage = (usage: FuelUsage) =>
    format.formatConsumption(calculateConsumption(usage, unit) ?? 0, unit);

  switch (finding.kind) {
    case 'duplicate': {
      const { duplicate, original } = finding;
      const deletion = {
        table: duplicate.table,
        vehicleId: vehicle.id,
        recordId: duplicate.record.id,
        message: t('recordsCheck.deleted'),
      };
      return {
        icon: 'clone',
        title: t('recordsCheck.duplicate.title'),
        explanation: t('recordsCheck.duplicate.explanation', {
          cost: format.formatMoney(toCents(getEntryCost(duplicate))),
          date: format.formatShortDate(getEntryDate(original)),
        }),
        fix: { label: t('recordsCheck.duplicate.fix'), onPress: () => deleteWithUndo(deletion) },
      };
    }
    case 'outOfOrder': {
      const { point, conflictingPoint } = finding;
      const direction = point.value < conflictingPoint.value ? 'lower' : 'higher';
      return {
        icon: 'gauge-high',
        title: t('recordsCheck.outOfOrder.title'),
        explanation: t(`recordsCheck.outOfOrder.${direction}`, {
          value: formatDistance(point.value),
          otherValue: formatDistance(conflictingPoint.value),
          otherDate: format.formatShortDate(conflictingPoint.date),
        }),
        fix: { label: t('recordsCheck.outOfOrder.fix'), onPress: openRecord },
      };
    }
    case 'extraDigit': {
      const value = formatDistance(finding.point.value);
      const suggestedValue = formatDistance(finding.suggestedValue);
      return {
        icon: 'gauge-high',
        title: t('recordsCheck.extraDigit.title'),
        explanation: t('recordsCheck.extraDigit.explanation', { value, suggestedValue }),
        fix: {
          label: t('recordsCheck.extraDigit.fix', { suggestedValue }),
          onPress: () => saveWithUndo({ ...buildExtraDigitFix(history, finding), message }),
        },
      };
    }
    case 'missedFill': {
      const isElectric = vehicle.fuelType === 'electric';
      const wording = isElectric ? 'missedCharge' : 'missedFill';
      return {
        icon: isElectric ? 'bolt' : 'gas-pump',
        title: t(`recordsCheck.${wording}.title`),
        explanation: t(`recordsCheck.${wording}.explanation`, {
          distance: formatDistance(finding.interval.distance),
          consumption: formatUsage(finding.interval),
          typicalConsumption: formatUsage(finding.typicalUsage),
        }),
        fix: {
          label: t('recordsCheck.missedFill.fix'),
          onPress: () => saveWithUndo({ ...buildMissedFillFix(finding), message }),
        },
      };
    }
  }
}
