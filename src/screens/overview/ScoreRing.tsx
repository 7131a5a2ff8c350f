import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '../../components/Text';
import { MAX_HEALTH_SCORE } from '../../domain/reminders/health';
import { useTheme, type Tone } from '../../theme';

const SIZE = 104;
const STROKE_WIDTH = 9;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

export function ScoreRing({ score, tone }: { score: number; tone: Tone }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const circle = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

  return (
    <View
      accessible
      role="img"
      aria-label={t('overview.health.score', { score })}
      style={styles.ring}
    >
      <View style={styles.arc}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...circle} stroke={colors.heroDecoration} />
          {score > 0 && (
            <Circle
              {...circle}
              stroke={colors[tone]}
              strokeLinecap="round"
              strokeDasharray={[(CIRCUMFERENCE * score) / MAX_HEALTH_SCORE, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      <Text variant="display" color="onHero" maxFontSizeMultiplier={1}>
        {score}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  // A circle's stroke starts at three o'clock.
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
