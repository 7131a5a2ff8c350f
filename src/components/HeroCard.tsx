import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, heroGradients, radii, spacing, ThemeProvider } from '../theme';
import { Icon, type IconName } from './Icon';

interface HeroCardProps {
  children: ReactNode;
  gradient?: keyof typeof heroGradients;
  /** Replaces the gradient and the watermark. */
  photoUri?: string;
  watermark?: IconName;
  /** False when the hero is the top part of a `Card`. */
  isRounded?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Its children get the dark theme's colours in both themes; plain text uses `onHero`. */
export function HeroCard({
  children,
  gradient = 'blue',
  photoUri,
  watermark,
  isRounded = true,
  style,
}: HeroCardProps) {
  const styles = useStyles();
  return (
    <LinearGradient
      colors={heroGradients[gradient]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.hero, isRounded && styles.rounded, style]}
    >
      {photoUri ? (
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Image source={{ uri: photoUri }} contentFit="cover" style={StyleSheet.absoluteFill} />
          <View style={[StyleSheet.absoluteFill, styles.photoOverlay]} />
        </View>
      ) : (
        watermark && (
          <Icon name={watermark} size={96} color="heroDecoration" style={styles.watermark} />
        )
      )}
      <ThemeProvider preference="dark">{children}</ThemeProvider>
    </LinearGradient>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hero: { padding: spacing.lg, overflow: 'hidden' },
  rounded: { borderRadius: radii.card },
  photoOverlay: { backgroundColor: colors.photoOverlay },
  watermark: { position: 'absolute', end: spacing.lg, bottom: -spacing.xs },
}));
