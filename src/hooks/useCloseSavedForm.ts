import type { VehicleTabParams } from '../navigation/routes';
import { useAppNavigation } from './useAppNavigation';

interface SavedFormOptions {
  vehicleId: string;
  /** The vehicle tab that shows the form's record. */
  tab: keyof VehicleTabParams;
  isNew: boolean;
}

/**
 * Returns a function that closes a form after its save. A record that was added from outside its
 * vehicle, as Quick add does, opens in `tab`, so that the user sees the result.
 */
export function useCloseSavedForm({ vehicleId, tab, isNew }: SavedFormOptions): () => void {
  const navigation = useAppNavigation();

  return () => {
    const isOverHome = navigation.getState().routes.at(-2)?.name === 'Home';
    if (isNew && isOverHome) navigation.replace('Vehicle', { vehicleId, screen: tab });
    else navigation.goBack();
  };
}
