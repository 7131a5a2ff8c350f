import type { ReactNode } from 'react';

import { createRequiredContext } from '../../hooks/createRequiredContext';
import type { ButtonAction } from '../Button';

export interface ToastOptions {
  message: string;
  action?: ButtonAction;
}

export interface OverlayHost {
  /** Adds a layer on top, or replaces the content of the layer that has `id`. */
  setLayer: (id: string, content: ReactNode) => void;
  removeLayer: (id: string) => void;
  /** Replaces the visible toast, and returns a function that hides the new one early. */
  showToast: (options: ToastOptions) => () => void;
}

export const [OverlayContext, useOverlayHost] = createRequiredContext<OverlayHost>('OverlayHost');
