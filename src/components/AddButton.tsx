import type { StyleProp, ViewStyle } from 'react-native';

import { createThemedStyles, radii, sizes } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface AddButtonProps {
  /** The name that screen readers announce. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function AddButton({ label, onPress, style }: AddButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.button, style]}>
      <Icon name="plus" color="onPrimary" size={20} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: sizes.addButton,
    height: sizes.addButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: `0 4px 14px ${colors.addButtonShadow}`,
  },
}));
