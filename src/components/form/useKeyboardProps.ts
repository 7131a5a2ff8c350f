import { useTranslation } from 'react-i18next';
import { Platform, type TextInputProps } from 'react-native';

import { useTheme } from '../../theme';

/** The props that give a `TextInput`'s keyboard and selection the app's theme and language. */
export function useKeyboardProps(returnKeyType: TextInputProps['returnKeyType']): TextInputProps {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  return {
    returnKeyType,
    // An iOS number pad has no return key. The button that replaces it defaults to English.
    inputAccessoryViewButtonLabel: t(returnKeyType === 'next' ? 'common.next' : 'common.done'),
    keyboardAppearance: isDark ? 'dark' : 'light',
    // iOS derives a translucent highlight from this colour, and Android paints it as given.
    selectionColor: Platform.OS === 'android' ? colors.textSelection : colors.primary,
    cursorColor: colors.primary,
    selectionHandleColor: colors.primary,
  };
}
