import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { canAddVehicle } from '../../../domain/entitlement';
import { countNewVehicles } from '../../../domain/import/plan/assignments';
import { useIsPro, useRequirePro } from '../../../hooks/useEntitlement';
import { useVehicles } from '../../../hooks/useRecords';
import { StepScreen } from '../StepScreen';
import type { StepProps } from '../useImportFlow';
import { useWritableHistories } from '../useWritableHistories';
import { AssignmentCard } from './AssignmentCard';

export function VehiclesStep({ step, flow }: StepProps<'vehicles'>) {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const requirePro = useRequirePro();
  const vehicleCount = useVehicles().length;
  const savedVehicles = useWritableHistories().map(({ vehicle }) => vehicle);
  const { assignments } = step;

  const newCount = countNewVehicles(assignments);
  const isOverLimit = newCount > 0 && !canAddVehicle(vehicleCount + newCount - 1, isPro);
  // A sync can delete or lock a chosen vehicle while this step is open.
  const hasLostTarget = assignments.some(
    ({ target }) =>
      target.type === 'existing' && !savedVehicles.some(({ id }) => id === target.vehicleId),
  );
  const isEverythingSkipped = assignments.every(({ target }) => target.type === 'skip');

  const footer = (
    <Button
      label={t('importing.vehicles.preview')}
      isDisabled={isOverLimit || hasLostTarget || isEverythingSkipped}
      onPress={() => flow.confirmVehicles(step)}
    />
  );
  return (
    <StepScreen
      flow={flow}
      title={t('importing.vehicles.title')}
      message={t('importing.vehicles.message')}
      footer={footer}
    >
      {isOverLimit && (
        <Banner
          isAlert
          tone="accent"
          icon="crown"
          title={t('paywall.reason.vehicleLimit')}
          message={t('importing.vehicles.limitMessage')}
          actions={[{ label: t('paywall.upgrade'), onPress: () => requirePro('vehicleLimit') }]}
        />
      )}
      {assignments.map((assignment) => (
        <AssignmentCard
          key={assignment.source.key}
          assignment={assignment}
          savedVehicles={savedVehicles}
          canSkip={assignments.length > 1}
          onChange={(target) => flow.updateAssignment({ ...assignment, target })}
          onEditDetails={() => flow.pushStep({ name: 'vehicleDetails', assignment })}
        />
      ))}
    </StepScreen>
  );
}
