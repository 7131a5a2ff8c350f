import { screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { Dimensions } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { renderComponent } from '../../../test/support/renderComponent';
import { createTestDevice } from '../../../test/support/testDevice';
import { Screen } from '../Screen';

const INSETS = { top: 24, bottom: 48, left: 30, right: 10 };

interface ScreenOptions extends Pick<ComponentProps<typeof Screen>, 'edges'> {
  width?: number;
  isRightToLeft?: boolean;
}

function renderScreen({ edges, width = 390, isRightToLeft = false }: ScreenOptions) {
  Dimensions.set({ window: { width, height: 844, scale: 2, fontScale: 1 } });
  const device = createTestDevice();
  device.layoutDirection = { ...device.layoutDirection, isRightToLeft };
  renderComponent(
    <SafeAreaInsetsContext value={INSETS}>
      <Screen edges={edges}>{null}</Screen>
    </SafeAreaInsetsContext>,
    device,
  );
  return screen.UNSAFE_getByType(Screen).find(({ type }) => typeof type === 'string');
}

it('keeps each side inset on its physical side in a right-to-left layout', () => {
  expect(renderScreen({ isRightToLeft: true })).toHaveStyle({
    paddingStart: INSETS.right,
    paddingEnd: INSETS.left,
  });
});

it('leaves the bottom inset to the tab bar on a phone', () => {
  expect(renderScreen({ edges: ['top'] })).toHaveStyle({ paddingBottom: 0 });
});

it('takes the bottom inset, and leaves the start inset to the rail, on a tablet', () => {
  expect(renderScreen({ edges: ['top'], width: 820 })).toHaveStyle({
    paddingBottom: INSETS.bottom,
    paddingStart: 0,
  });
});
