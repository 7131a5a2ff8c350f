import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '../theme';
import { LOGO } from '../theme/logo';

export function AppLogo({ size = 76 }: { size?: number }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${LOGO.size} ${LOGO.size}`}>
        <Rect width={LOGO.size} height={LOGO.size} rx={LOGO.cornerRadius} fill={colors.primary} />
        <Path
          d={LOGO.path}
          fill="none"
          stroke={colors.onPrimary}
          strokeWidth={LOGO.strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
