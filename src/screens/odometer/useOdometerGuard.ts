import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components/overlay/useConfirm';
import type { OdometerPoint } from '../../domain/odometer';
import { findOdometerConflict, type OdometerCandidate } from '../../domain/odometerGuard';
import type { VehicleHistory } from '../../domain/records';
import { useFormat } from '../../hooks/useFormat';
import { playHaptic } from '../../utils/haptics';

export interface OdometerGuard {
  history: VehicleHistory;
  /** The last refused value, while an earlier record still contradicts it. */
  refusal: { candidate: OdometerCandidate; point: OdometerPoint } | undefined;
  /** Resolves with true when `candidate` may be saved, after asking the user if it is unusual. */
  confirmOdometer: (candidate: OdometerCandidate) => Promise<boolean>;
}

/** Checks an odometer value on save. `OdometerFields` shows the refusal. */
export function useOdometerGuard(history: VehicleHistory): OdometerGuard {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const [refusedCandidate, setRefusedCandidate] = useState<OdometerCandidate>();

  const refusal = useMemo(() => {
    if (!refusedCandidate) return undefined;
    const conflict = findOdometerConflict(history, refusedCandidate);
    if (conflict?.kind !== 'lowerThanEarlier') return undefined;
    return { candidate: refusedCandidate, point: conflict.point };
  }, [history, refusedCandidate]);

  async function confirmOdometer(candidate: OdometerCandidate): Promise<boolean> {
    const conflict = findOdometerConflict(history, candidate);
    if (!conflict) return true;
    const { kind, point } = conflict;
    if (kind === 'lowerThanEarlier') {
      playHaptic('error');
      setRefusedCandidate(candidate);
      return false;
    }
    return confirm({
      title: t(`odometer.confirm.${kind}.title`),
      message: t(`odometer.confirm.${kind}.message`, {
        value: format.formatDistance(candidate.value, history.vehicle.unit),
        distance: format.formatDistance(point.value, history.vehicle.unit),
        date: format.formatShortDate(point.date),
      }),
      confirmLabel: t('odometer.saveAnyway'),
      cancelLabel: t('odometer.correct'),
    });
  }

  return { history, refusal, confirmOdometer };
}
