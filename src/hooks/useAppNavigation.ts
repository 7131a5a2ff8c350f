import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';

import type { RootStackParams } from '../navigation/routes';

/** Navigation to the signed-in routes, from any screen below the root stack. */
export function useAppNavigation() {
  return useNavigation<StackNavigationProp<RootStackParams>>();
}
