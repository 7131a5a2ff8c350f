import { StyleSheet, View } from 'react-native';

import { spacing, type TextVariant } from '../theme';
import { AppLogo } from './AppLogo';
import { Text } from './Text';

interface BrandHeadingProps {
  title: string;
  message?: string;
  titleVariant?: Extract<TextVariant, 'display' | 'title'>;
}

/** The logo above a centred title and one sentence. */
export function BrandHeading({ title, message, titleVariant = 'title' }: BrandHeadingProps) {
  return (
    <View style={styles.heading}>
      <AppLogo />
      <Text role="heading" variant={titleVariant} isCentered style={styles.title}>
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
  title: { marginTop: spacing.sm },
});
