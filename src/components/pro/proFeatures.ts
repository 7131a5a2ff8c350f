import type { ProReason } from '../../domain/entitlement';
import type { IconName } from '../Icon';

export const PRO_FEATURE_ICONS: Record<ProReason, IconName> = {
  vehicleLimit: 'car-side',
  analytics: 'chart-simple',
  photos: 'camera',
  export: 'file-csv',
};
