import { View } from 'react-native';

import { createThemedStyles, radii, useTheme, type ColorName } from '../theme';

interface ProgressBarProps {
  /** From 0 to 1; other values are clamped. */
  progress: number;
  /** The name that screen readers announce. */
  label: string;
  tone?: ColorName;
}

export function ProgressBar({ progress, label, tone = 'accent' }: ProgressBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percentage = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: radii.pill },
}));
