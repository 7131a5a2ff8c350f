import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { ProReason } from '../domain/entitlement';
import type { ReminderCategory } from '../domain/records';

export type AuthStackParams = {
  SignIn: undefined;
  CreateAccount: { email?: string } | undefined;
  ResetPassword: { email?: string } | undefined;
};

export type HomeTabParams = {
  Garage: undefined;
  Timeline: { vehicleId?: string } | undefined;
  Analytics: undefined;
  Settings: undefined;
};

export type VehicleTabParams = {
  Overview: undefined;
  Service: undefined;
  Fuel: undefined;
  Expenses: undefined;
  Mods: undefined;
  Reminders: undefined;
};

/** Without `recordId`, a form adds a record. */
export type RecordFormParams = { vehicleId: string; recordId?: string };

export type RootStackParams = {
  Home: NavigatorScreenParams<HomeTabParams> | undefined;
  Vehicle: { vehicleId: string; screen?: keyof VehicleTabParams };
  OdometerHistory: { vehicleId: string };
  RecordsCheck: { vehicleId: string };
  UnsyncedChanges: undefined;

  VehicleForm: { vehicleId?: string } | undefined;
  FuelForm: RecordFormParams;
  ServiceForm: RecordFormParams & { reminderId?: string };
  ExpenseForm: RecordFormParams;
  ModificationForm: RecordFormParams;
  OdometerForm: RecordFormParams;
  ReminderForm: RecordFormParams & { category?: ReminderCategory };
  CompleteReminder: { vehicleId: string; reminderId: string };
  ServiceHistory: { vehicleId: string };
  Import: undefined;
  Export: undefined;
  Currency: undefined;
  Paywall: { reason?: ProReason } | undefined;
  PhotoViewer: { uri: string };
};

export type AuthScreenProps<Route extends keyof AuthStackParams> = StackScreenProps<
  AuthStackParams,
  Route
>;

export type RootScreenProps<Route extends keyof RootStackParams> = StackScreenProps<
  RootStackParams,
  Route
>;

/** The props of each of a vehicle's six tabs. */
export interface VehicleTabProps {
  vehicleId: string;
}
