import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { AppLogo } from '../../components/AppLogo';
import { CenteredHeading } from '../../components/CenteredHeading';
import { useHasRoomForEmblem } from '../../components/useHasRoomForEmblem';
import { spacing } from '../../theme';

type BrandHeadingProps = Pick<
  ComponentProps<typeof CenteredHeading>,
  'title' | 'titleVariant' | 'message'
>;

/** The heading above a form. It omits the logo where that would push the form out of view. */
export function BrandHeading(props: BrandHeadingProps) {
  const hasLogo = useHasRoomForEmblem();
  return <CenteredHeading {...props} emblem={hasLogo && <AppLogo />} style={styles.heading} />;
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.xs, marginBottom: spacing.md },
});
