import type { UserStores } from '../store/userStores';
import { createRequiredContext } from './createRequiredContext';

export const [UserStoresContext, useUserStores] =
  createRequiredContext<UserStores>('UserStoresContext');
