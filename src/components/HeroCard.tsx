import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import {
  createThemedStyles,
  heroGradients,
  radii,
  spacing,
  ThemeProvider,
  useLayout,
} from '../theme';
import { Icon, type IconName } from './Icon';

const WIDEST_GLYPH_RATIO = 1.25;

interface HeroCardProps {
  children: ReactNode;
  gradient?: keyof typeof heroGradients;
  /** Replaces the gradient and the watermark. */
  photoUri?: string;
  /** Drawn beside the children. Large text needs the full width, and omits it. */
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
  const { isNarrow, isCompact } = useLayout();
  const hasWatermark = watermark !== undefined && !photoUri && !isCompact;
  const watermarkSize = isNarrow ? 64 : 88;
  const watermarkClearance = { paddingEnd: watermarkSize * WIDEST_GLYPH_RATIO + spacing.xl };
  return (
    <LinearGradient
      colors={heroGradients[gradient]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.hero, isRounded && styles.rounded, hasWatermark && watermarkClearance, style]}
    >
      {photoUri !== undefined && (
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Image source={{ uri: photoUri }} contentFit="cover" style={StyleSheet.absoluteFill} />
          <View style={[StyleSheet.absoluteFill, styles.photoOverlay]} />
        </View>
      )}
      {hasWatermark && (
        <Icon
          name={watermark}
          size={watermarkSize}
          color="heroDecoration"
          style={[styles.watermark, watermark.startsWith('file-') && styles.documentWatermark]}
        />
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
  // A vehicle stands on the card's edge, which would cut a document's lettering.
  documentWatermark: { bottom: spacing.lg },
}));
