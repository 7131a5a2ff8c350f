import { StyleSheet, View } from 'react-native';

import { AppLogo } from '../../components/AppLogo';
import { IconPattern } from '../../components/IconPattern';
import { createThemedStyles } from '../../theme';

export function AppSwitcherCover() {
  const styles = useStyles();
  return (
    <View style={styles.cover}>
      <IconPattern>
        <AppLogo size={96} />
      </IconPattern>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cover: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
