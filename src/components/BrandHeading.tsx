import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { AppLogo } from './AppLogo';
import { CenteredHeading } from './CenteredHeading';
import { useHasRoomForEmblem } from './useHasRoomForEmblem';

type BrandHeadingProps = Pick<
  ComponentProps<typeof CenteredHeading>,
  'title' | 'titleVariant' | 'message'
>;

export function BrandHeading(props: BrandHeadingProps) {
  const hasLogo = useHasRoomForEmblem();
  return <CenteredHeading {...props} emblem={hasLogo && <AppLogo />} style={styles.heading} />;
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.xs, marginBottom: spacing.md },
});
