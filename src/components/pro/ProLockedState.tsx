import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProReason } from '../../domain/entitlement';
import { useEntitlement, useRequirePro } from '../../hooks/useEntitlement';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { useHasRoomForEmblem } from '../useHasRoomForEmblem';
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
  // Where both do not fit, the preview is what scrolls out of view.
  const isPreviewFirst = useHasRoomForEmblem();
  return (
    <EmptyState
      icon={PRO_FEATURE_ICONS[reason]}
      title={t(`paywall.locked.${reason}`)}
      message={isUnconfirmed ? t('paywall.offline.unconfirmed') : t(`paywall.reason.${reason}`)}
    >
      {isPreviewFirst && preview}
      {!isUnconfirmed && (
        <Button
          icon="crown"
          label={t('paywall.upgrade')}
          onPress={() => requirePro(reason, onUpgraded)}
        />
      )}
      {!isPreviewFirst && preview}
    </EmptyState>
  );
}
