import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { ReadOnlyNotice } from '../../../components/pro/ReadOnlyNotice';
import { RejectionNotice } from '../../../components/sync/RejectionNotice';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useIsVehicleDeleted } from './formVehicle';

interface FormNoticesProps {
  vehicleId: string;
  /** Undefined in a form that adds a record. */
  recordId: string | undefined;
  /** The vehicle's current records of the form's table. Undefined in the vehicle's own form. */
  records?: readonly { id: string }[];
}

/** Says that the form's record is read-only, was rejected, or was deleted on another device. */
export function FormNotices({ vehicleId, recordId, records }: FormNoticesProps) {
  const navigation = useAppNavigation();
  const isVehicleDeleted = useIsVehicleDeleted(vehicleId);
  if (isVehicleDeleted) return <DeletionNotice subject="vehicles" />;

  const isRecordDeleted = recordId !== undefined && records?.every(({ id }) => id !== recordId);
  return (
    <>
      <ReadOnlyNotice vehicleId={vehicleId} />
      <RejectionNotice recordId={recordId} onDiscarded={() => navigation.goBack()} />
      {isRecordDeleted && <DeletionNotice subject="entries" />}
    </>
  );
}

function DeletionNotice({ subject }: { subject: 'vehicles' | 'entries' }) {
  const { t } = useTranslation();
  // After the user's own deletion the form is already closing.
  const isFocused = useIsFocused();
  if (!isFocused) return null;
  return (
    <Banner
      isAlert
      tone="warning"
      icon="triangle-exclamation"
      title={t(`${subject}.deletedElsewhere.title`)}
      message={t(`${subject}.deletedElsewhere.message`)}
    />
  );
}
