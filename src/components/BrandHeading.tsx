import { StyleSheet, View } from 'react-native';

import { spacing, type TextVariant } from '../theme';
import { AppLogo } from './AppLogo';
import { Text } from './Text';

interface BrandHeadingProps {
  title: string;
  message?: string;
  titleVariant?: Extract<TextVariant, 'display' | 'title'>;
  hasLogo?: boolean;
}

/** The logo above a centred title and one sentence. */
export function BrandHeading({
  title,
  message,
  titleVariant = 'title',
  hasLogo = true,
}: BrandHeadingProps) {
  return (
    <View style={styles.heading}>
      {hasLogo && (
        <View style={styles.logo}>
          <AppLogo />
        </View>
      )}
      <Text role="heading" variant={titleVariant} isCentered>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', marginTop: spacing.sm, marginBottom: spacing.lg },
  logo: { marginBottom: spacing.sm },
});
