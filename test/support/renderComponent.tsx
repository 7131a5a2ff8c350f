import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';

import { OverlayProvider } from '../../src/components/overlay/OverlayProvider';
import { ServicesContext } from '../../src/hooks/useServices';
import { createI18n } from '../../src/i18n/createI18n';
import { createTestDevice } from './testDevice';

/** Renders a design-system component in English, without stores or a signed-in user. */
export function renderComponent(element: ReactElement, device = createTestDevice()): void {
  render(
    <ServicesContext value={device}>
      <I18nextProvider i18n={createI18n('en')}>
        <OverlayProvider>{element}</OverlayProvider>
      </I18nextProvider>
    </ServicesContext>,
  );
}
