import { useState, type ReactElement } from 'react';

import type { Reminder, VehicleHistory } from '../../domain/records';
import { useFormHistory } from '../entries/form/formVehicle';
import { MissingRecord } from '../entries/form/MissingRecord';

interface ReminderLoaderProps {
  vehicleId: string;
  reminderId: string | undefined;
  children: (history: VehicleHistory, stored: Reminder | undefined) => ReactElement | undefined;
}

/** Finds the reminder that a form's route names, or says that it no longer exists. */
export function ReminderLoader({ vehicleId, reminderId, children }: ReminderLoaderProps) {
  const history = useFormHistory(vehicleId);
  const current = history?.reminders.find(({ id }) => id === reminderId);
  // A deletion on another device must not take away what the user is typing.
  const [initial] = useState(current);
  const stored = current ?? initial;

  if (!history || (reminderId !== undefined && !stored)) return <MissingRecord />;
  return children(history, stored);
}
