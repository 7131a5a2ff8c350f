import { View } from 'react-native';

import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import type { IconName } from './Icon';

export interface ChipOption<Value extends string> {
  value: Value;
  label: string;
  icon?: IconName;
  accessibilityLabel?: string;
}

export interface ChipGroupProps<Value extends string> {
  /** The name that screen readers announce for the group. */
  label: string;
  options: readonly ChipOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
}

/** Chips of which one is selected. */
export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
  isDisabled,
}: ChipGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      <ChipRow>
        {options.map(({ value: optionValue, ...chipProps }) => (
          <Chip
            key={optionValue}
            {...chipProps}
            role="radio"
            isSelected={optionValue === value}
            isDisabled={isDisabled}
            onPress={() => onChange(optionValue)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
