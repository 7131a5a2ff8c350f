import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderComponent } from '../../../test/support/renderComponent';
import { createTestDevice } from '../../../test/support/testDevice';
import { Text } from '../Text';

function renderRightToLeftText(text: string) {
  const device = createTestDevice();
  device.layoutDirection = { ...device.layoutDirection, isRightToLeft: true };
  renderComponent(<Text>{text}</Text>, device);
}

describe('in a right-to-left layout on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));
  afterEach(() => jest.restoreAllMocks());

  it('marks a sentence that starts with a Latin word as right-to-left', () => {
    renderRightToLeftText('USD هذا الشهر');
    expect(screen.getByText('\u200fUSD هذا الشهر')).toBeOnTheScreen();
  });

  it('marks a Latin paragraph that follows an Arabic one', () => {
    renderRightToLeftText('وقود\nShell');
    expect(screen.getByText('وقود\n\u200fShell')).toBeOnTheScreen();
  });
});
