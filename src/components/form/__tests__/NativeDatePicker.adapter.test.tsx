import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressButton } from '../../../../test/renderApp';
import { renderComponent } from '../../../../test/support/renderComponent';
import { NativeDatePicker } from '../NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const CHANGE_EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };
const isAndroid = Platform.OS === 'android';

function renderPicker() {
  const callbacks = { onSelect: jest.fn(), onDismiss: jest.fn() };
  renderComponent(
    <NativeDatePicker
      title="Date"
      value="2026-09-08"
      minimumDate="2026-01-01"
      maximumDate="2026-12-31"
      locale="en"
      {...callbacks}
    />,
  );
  return callbacks;
}

function getPickerOptions() {
  return jest.mocked(isAndroid ? DateTimePickerAndroid.open : DateTimePicker).mock.lastCall?.[0];
}

describe('NativeDatePicker', () => {
  it('passes its dates as local midnights', () => {
    renderPicker();
    expect(getPickerOptions()).toMatchObject({
      mode: 'date',
      value: new Date(2026, 8, 8),
      minimumDate: new Date(2026, 0, 1),
      maximumDate: new Date(2026, 11, 31),
    });
  });

  it('reports the chosen local date', async () => {
    const { onSelect } = renderPicker();
    act(() => getPickerOptions()?.onValueChange?.(CHANGE_EVENT, new Date(2026, 9, 1, 23, 30)));
    if (!isAndroid) await pressButton('Done');
    expect(onSelect.mock.calls).toEqual([['2026-10-01']]);
  });

  it('reports a dismissal', async () => {
    const { onDismiss } = renderPicker();
    if (isAndroid) getPickerOptions()?.onDismiss?.();
    else await pressButton('Close');
    expect(onDismiss).toHaveBeenCalledTimes(1);
  });
});
