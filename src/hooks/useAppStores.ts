import type { AppStores } from '../store/appStores';
import { createRequiredContext } from './createRequiredContext';

export const [AppStoresContext, useAppStores] =
  createRequiredContext<AppStores>('AppStoresContext');
