import { analytics } from './analytics';
import { auth } from './auth';
import { common } from './common';
import { entries } from './entries';
import { exporting } from './exporting';
import { garage } from './garage';
import { importing } from './importing';
import { lock } from './lock';
import { navigation } from './navigation';
import { odometer } from './odometer';
import { overview } from './overview';
import { paywall } from './paywall';
import { photos } from './photos';
import { recordsCheck } from './recordsCheck';
import { reminders } from './reminders';
import { serviceHistory } from './serviceHistory';
import { settings } from './settings';
import { sync } from './sync';
import { timeline } from './timeline';
import { units } from './units';
import { vehicles } from './vehicles';

export const en = {
  analytics,
  auth,
  common,
  entries,
  exporting,
  garage,
  importing,
  lock,
  navigation,
  odometer,
  overview,
  paywall,
  photos,
  recordsCheck,
  reminders,
  serviceHistory,
  settings,
  sync,
  timeline,
  units,
  vehicles,
};
