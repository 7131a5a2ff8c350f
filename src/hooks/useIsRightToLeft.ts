import { useServices } from './useServices';

export function useIsRightToLeft(): boolean {
  return useServices().layoutDirection.isRightToLeft;
}
