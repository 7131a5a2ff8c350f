import { ScrollView } from 'react-native';

import { useLayout } from '../theme';
import { ChipGroup, type ChipGroupProps } from './ChipGroup';

/** A `ChipGroup` on one line. It expects the full width of the screen, and adds the gutter itself. */
export function ScrollingChipGroup<Value extends string>(props: ChipGroupProps<Value>) {
  const { gutter } = useLayout();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: gutter }}
    >
      <ChipGroup {...props} />
    </ScrollView>
  );
}
