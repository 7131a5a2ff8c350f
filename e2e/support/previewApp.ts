import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Fakes } from '../../dev/fakes/createFakes';
import { createFakeKeyValueStorage } from '../../dev/fakes/fakeKeyValueStorage';
import type { Locale } from '../../src/domain/records';
import { createI18n } from '../../src/i18n/createI18n';
import { writeStoredSession } from '../../src/services/session/storedSession';
import { getSharedServer } from '../../test/support/sharedServer';
import {
  createTestAccount,
  type TestAccount,
  type TestAccountOptions,
} from '../../test/support/testAccount';

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

/** Drives the browser preview as one phone whose language is `locale`. */
export class PreviewApp {
  readonly t: TFunction;

  constructor(
    readonly page: Page,
    readonly locale: Locale = 'en',
  ) {
    this.t = createI18n(locale).t;
  }

  /** Runs `configure` in the page before every launch. It cannot use variables of the test. */
  async configureFakes(configure: (fakes: Fakes) => void): Promise<void> {
    await this.page.addInitScript(
      `(globalThis.sijilFakeConfigurers ??= []).push(${configure.toString()})`,
    );
  }

  /** Launches with the session of `account`, or signed out, without waiting for a screen. */
  async launch(account?: TestAccount): Promise<void> {
    const storage = createFakeKeyValueStorage();
    if (account) {
      const session = { token: account.token, user: account.user, tokenReceivedAt: Date.now() };
      await writeStoredSession({ keyValueStorage: storage, secureStorage: storage }, session);
    }
    await storage.setItem('language.locale', this.locale);
    await storage.setItem('preview.direction', this.locale === 'ar' ? 'rtl' : 'ltr');
    await this.page.addInitScript(
      ({ apiUrl, items }) => {
        globalThis.sijilApiUrl = apiUrl;
        if (localStorage.length > 0) return;
        for (const [key, value] of items) localStorage.setItem(key, value);
      },
      { apiUrl: getSharedServer().apiUrl, items: [...storage.items] },
    );
    await this.page.goto(process.env.PREVIEW_URL ?? '');
  }

  /** Registers an account with `records`, launches as that user and waits for the Garage. */
  async launchSignedIn(options: TestAccountOptions = {}): Promise<TestAccount> {
    const account = await createTestAccount({ locale: this.locale, ...options });
    await this.launch(account);
    await expect(this.getControl('tab', this.t('navigation.tabs.Garage'))).toBeVisible();
    return account;
  }

  /** Sets what the app sees of the network and blocks the API, while the page can still reload. */
  async setOffline(isOffline: boolean): Promise<void> {
    const apiPattern = `${getSharedServer().apiUrl}/**`;
    if (isOffline) await this.page.route(apiPattern, (route) => route.abort());
    else await this.page.unroute(apiPattern);
    await this.page.evaluate((isOnline) => sijilFakes.network.setOnline(isOnline), !isOffline);
  }

  getControl(role: Role, name: Name): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  async pressButton(name: Name): Promise<void> {
    await this.getControl('button', name).click();
  }

  async pressTab(name: Name): Promise<void> {
    await this.getControl('tab', name).click();
  }

  async fillField(label: Name, text: string): Promise<void> {
    await this.getControl('textbox', label).fill(text);
  }

  /** Opens a vehicle from the Garage, and then one of its tabs. */
  async openVehicle(nickname: string, tabName?: string): Promise<void> {
    await this.pressButton(new RegExp(nickname));
    if (tabName) await this.pressTab(tabName);
  }

  async waitForText(text: Name): Promise<void> {
    await expect(this.page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  }
}
