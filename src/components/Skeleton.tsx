import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createThemedStyles, radii, spacing } from '../theme';

const PULSE_MS = 900;

interface SkeletonProps {
  /** The height of each block, in the order of the cards that will replace them. */
  heights: readonly number[];
}

export function Skeleton({ heights }: SkeletonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_MS }), -1, true));
  }, [opacity]);

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <Animated.View style={[styles.blocks, pulseStyle]}>
        {heights.map((height, index) => (
          <View key={index} style={[styles.block, { height }]} />
        ))}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  blocks: { gap: spacing.md },
  block: { borderRadius: radii.card, backgroundColor: colors.border },
}));
