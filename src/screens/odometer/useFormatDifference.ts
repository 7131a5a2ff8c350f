import { useTranslation } from 'react-i18next';

import type { DistanceUnit } from '../../domain/records';
import { useFormat } from '../../hooks/useFormat';

/** Returns a formatter for a signed distance, such as `+430 km`. */
export function useFormatDifference(): (distance: number, unit: DistanceUnit) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return (distance, unit) => {
    const signedNumber = `${distance < 0 ? '−' : '+'}${format.formatNumber(Math.abs(distance))}`;
    return `${format.isolateLeftToRight(signedNumber)} ${t(`units.distance.${unit}`)}`;
  };
}
