import { useState } from 'react';

import { Chip } from './Chip';
import type { ChipGroupProps } from './ChipGroup';
import { OptionSheet } from './overlay/OptionSheet';

/** One chip that names the selected option and opens all options in a sheet. */
export function ChipMenu<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Omit<ChipGroupProps<Value>, 'isDisabled'>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label ?? label;
  return (
    <>
      <Chip
        label={selectedLabel}
        accessibilityLabel={`${label}, ${selectedLabel}`}
        trailingIcon="chevron-down"
        isSingleLine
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
