import { View } from 'react-native';

import { Icon, type IconName } from '../Icon';
import { ListGroup } from '../ListGroup';
import { SettingsRow } from '../SettingsRow';
import { Sheet, type SheetProps } from './Sheet';

interface SheetOption<Value extends string> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

interface OptionSheetProps<Value extends string> extends Omit<SheetProps, 'children'> {
  options: readonly SheetOption<Value>[];
  value: Value | undefined;
  /** Called after `onClose`. */
  onSelect: (value: Value) => void;
}

export function OptionSheet<Value extends string>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>) {
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        <ListGroup>
          {options.map(({ value: optionValue, ...rowProps }) => (
            <SettingsRow
              key={optionValue}
              {...rowProps}
              role="radio"
              aria-checked={optionValue === value}
              trailing={optionValue === value && <Icon name="check" color="accent" />}
              onPress={() => {
                sheetProps.onClose();
                onSelect(optionValue);
              }}
            />
          ))}
        </ListGroup>
      </View>
    </Sheet>
  );
}
