import { useOverlayHost, type OverlayHost } from './overlayContext';

export function useToast(): OverlayHost['showToast'] {
  return useOverlayHost().showToast;
}
