import { spacing, useLayout } from '../theme';
import { AddButton, type AddButtonProps } from './AddButton';

/** Floats over the bottom end corner of its parent. `useListContentStyle` keeps rows clear of it. */
export function FloatingAddButton(props: Omit<AddButtonProps, 'style'>) {
  const { gutter } = useLayout();
  return <AddButton {...props} style={{ position: 'absolute', bottom: spacing.lg, end: gutter }} />;
}
