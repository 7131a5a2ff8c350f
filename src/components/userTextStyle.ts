import { StyleSheet } from 'react-native';

import { hasArabicLetter } from '../i18n/formatters';

/**
 * Gives a name the direction of its own script, so that truncation removes its end. The parent must
 * not stretch the text, or that direction would also align it.
 */
export function getUserTextStyle(text: string) {
  return hasArabicLetter(text) ? styles.arabic : styles.latin;
}

const styles = StyleSheet.create({
  arabic: { maxWidth: '100%', writingDirection: 'rtl' },
  latin: { maxWidth: '100%', writingDirection: 'ltr' },
});
