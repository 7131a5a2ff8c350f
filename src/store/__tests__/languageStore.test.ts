import { createFakeKeyValueStorage } from '../../../dev/fakes/fakeKeyValueStorage';
import { createI18n } from '../../i18n/createI18n';
import { createLanguageStore } from '../languageStore';

/** Each call of `launch` is a new process on a device whose layout stays left to right. */
function createDevice() {
  const reloadWithDirection = jest.fn();
  const services = {
    keyValueStorage: createFakeKeyValueStorage(),
    layoutDirection: { isRightToLeft: false, reloadWithDirection },
  };
  const launch = () => createLanguageStore(services, createI18n('en'), 'en').getState();
  return { launch, reloadWithDirection };
}

it('reloads right to left for Arabic', async () => {
  const { launch, reloadWithDirection } = createDevice();

  await launch().applyLocale('ar');

  expect(reloadWithDirection.mock.calls).toEqual([[true]]);
});

it('does not reload when the direction already fits', async () => {
  const { launch, reloadWithDirection } = createDevice();

  await launch().applyLocale('en');

  expect(reloadWithDirection).not.toHaveBeenCalled();
});

it('does not repeat a reload that left the direction unchanged', async () => {
  const { launch, reloadWithDirection } = createDevice();
  await launch().applyLocale('ar');

  await launch().applyLocale('ar');

  expect(reloadWithDirection).toHaveBeenCalledTimes(1);
});
