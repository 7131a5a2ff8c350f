import type { StyleProp, ViewStyle } from 'react-native';

import { createThemedStyles, radii, sizes } from '../../theme';

interface ControlState {
  isFocused: boolean;
  hasError: boolean;
  isReadOnly: boolean;
}

/** The outlined box of a text or date control. */
export function useControlStyle(state: ControlState): StyleProp<ViewStyle> {
  const styles = useStyles();
  return [
    styles.control,
    state.isFocused && !state.hasError && styles.focused,
    state.hasError && styles.invalid,
    state.isReadOnly && styles.readOnly,
  ];
}

const useStyles = createThemedStyles(({ colors }) => ({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    borderWidth: 1,
    borderRadius: radii.input,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  // In the light theme the accent alone resembles the error colour.
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1.5px ${colors.primary}` },
  invalid: { borderColor: colors.danger },
  readOnly: { borderColor: colors.border, backgroundColor: colors.background },
}));
