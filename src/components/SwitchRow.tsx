import { View } from 'react-native';

import { createThemedStyles, radii } from '../theme';
import type { IconName } from './Icon';
import { SettingsRow } from './SettingsRow';

interface SwitchRowProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  icon?: IconName;
  description?: string;
  isDisabled?: boolean;
}

/** The whole row is the switch, which gives it one name and a large touch target. */
export function SwitchRow({ value, onChange, isDisabled = false, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <SettingsRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.checked, isDisabled && styles.disabled]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: 50,
    padding: 3,
    borderRadius: radii.pill,
    alignItems: 'flex-start',
    backgroundColor: colors.controlBorder,
  },
  checked: { alignItems: 'flex-end', backgroundColor: colors.primary },
  disabled: { opacity: 0.45 },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.switchThumb },
}));
