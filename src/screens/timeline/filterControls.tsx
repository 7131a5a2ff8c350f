import { useState } from 'react';
import { ScrollView } from 'react-native';

import { Chip } from '../../components/Chip';
import { ChipGroup, type ChipOption } from '../../components/ChipGroup';
import { OptionSheet } from '../../components/overlay/OptionSheet';
import { useLayout } from '../../theme';

export interface FilterProps<Value extends string> {
  label: string;
  /** The first option matches everything. */
  options: readonly ChipOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One line of chips that scrolls to the edges of the screen. */
export function FilterChips<Value extends string>(props: FilterProps<Value>) {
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

/** One chip that shows the selected option and opens the others in a sheet. */
export function FilterMenu<Value extends string>({
  label,
  options,
  value,
  onChange,
}: FilterProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label ?? label;
  return (
    <>
      <Chip
        label={selectedLabel}
        accessibilityLabel={`${label}, ${selectedLabel}`}
        trailingIcon="chevron-down"
        isSelected={value !== options[0]?.value}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={label}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
