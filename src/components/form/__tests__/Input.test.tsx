import { screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { renderComponent } from '../../../../test/support/renderComponent';
import { createI18n } from '../../../i18n/createI18n';
import { Input } from '../Input';

it.each([
  ['next', 'التالي'],
  ['done', 'تم'],
] as const)("translates the '%s' button of the iOS number pad", (returnKeyType, expectedLabel) => {
  renderComponent(
    <I18nextProvider i18n={createI18n('ar')}>
      <Input label="Amount" inputMode="decimal" returnKeyType={returnKeyType} />
    </I18nextProvider>,
  );
  expect(screen.getByLabelText('Amount')).toHaveProp(
    'inputAccessoryViewButtonLabel',
    expectedLabel,
  );
});
