import { createContext, useContext } from 'react';
import type { AccessibilityProps } from 'react-native';

type RowAccessibilityActions = Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
>;

export const RowAccessibilityActionsContext = createContext<RowAccessibilityActions>({});

/**
 * The actions of the enclosing `SwipeableRow`. Screen readers offer them only on the focused
 * element, so the row's own control spreads them.
 */
export function useRowAccessibilityActions(): RowAccessibilityActions {
  return useContext(RowAccessibilityActionsContext);
}
