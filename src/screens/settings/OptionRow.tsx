import { useState } from 'react';

import type { IconName } from '../../components/Icon';
import { OptionSheet } from '../../components/overlay/OptionSheet';
import { SettingsRow } from '../../components/SettingsRow';

interface OptionRowProps<Value extends string> {
  icon: IconName;
  label: string;
  value: Value;
  values: readonly Value[];
  getValueLabel: (value: Value) => string;
  /** Called only with a value other than the current one. */
  onChange: (value: Value) => void;
}

/** A setting whose few values open in a sheet. */
export function OptionRow<Value extends string>(props: OptionRowProps<Value>) {
  const { icon, label, value, values, getValueLabel, onChange } = props;
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <SettingsRow
        icon={icon}
        label={label}
        value={getValueLabel(value)}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={label}
        value={value}
        options={values.map((option) => ({ value: option, label: getValueLabel(option) }))}
        onClose={() => setIsOpen(false)}
        onSelect={(selected) => {
          if (selected !== value) onChange(selected);
        }}
      />
    </>
  );
}
