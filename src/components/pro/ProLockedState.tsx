import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProReason } from '../../domain/entitlement';
import { useEntitlement, useRequirePro } from '../../hooks/useEntitlement';
import { EmptyState } from '../EmptyState';
import { PRO_FEATURE_ICONS } from './proFeatures';

interface ProLockedStateProps {
  reason: ProReason;
  /** Shows what the feature looks like, without made-up figures. */
  preview?: ReactNode;
  onUpgraded?: () => void;
}

/** Stands in for a Pro feature on the free plan. */
export function ProLockedState({ reason, preview, onUpgraded }: ProLockedStateProps) {
  const { t } = useTranslation();
  const requirePro = useRequirePro();
  const isUnconfirmed = useEntitlement((state) => state.plan === 'unconfirmed');
  const upgradeAction = {
    label: t('paywall.upgrade'),
    icon: 'crown',
    onPress: () => requirePro(reason, onUpgraded),
  } as const;
  return (
    <EmptyState
      icon={PRO_FEATURE_ICONS[reason]}
      title={t(`paywall.locked.${reason}`)}
      message={isUnconfirmed ? t('paywall.offline.unconfirmed') : t(`paywall.reason.${reason}`)}
      action={isUnconfirmed ? undefined : upgradeAction}
    >
      {preview}
    </EmptyState>
  );
}
