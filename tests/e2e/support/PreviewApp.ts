import AxeBuilder from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';

import type { RootParamList, TabParamList } from '@/navigation/types';
import { API_URL_STORAGE_KEY, CREDENTIALS_STORAGE_KEY } from '@dev/settings';
import type { Account } from '@tests/support/realServer/accounts';
import { getTestServer } from '@tests/support/realServer/testServer';

type Name = string | RegExp;

const LOAD_TIMEOUT_MS = 90_000;

/** Drives the browser preview as one user on one phone. */
export class PreviewApp {
  constructor(readonly page: Page) {}

  /** Loads the app and waits for its first route. */
  async open(account?: Account, linkPath = ''): Promise<void> {
    await this.load(account, linkPath);
    await this.page.waitForFunction(() => window.navigationRef?.isReady(), null, {
      timeout: LOAD_TIMEOUT_MS,
    });
  }

  /** Loads the app, signed in when `account` is given. `linkPath` simulates a deep link. */
  async load(account?: Account, linkPath = ''): Promise<void> {
    const storage = {
      [API_URL_STORAGE_KEY]: getTestServer().apiUrl,
      [CREDENTIALS_STORAGE_KEY]: JSON.stringify(account?.credentials ?? null),
    };
    // A blank page on the preview's origin takes the values once, so a reload keeps later changes.
    const blankUrl = `${process.env.PREVIEW_URL}/blank`;
    await this.page.route(blankUrl, (route) =>
      route.fulfill({ contentType: 'text/html', body: '' }),
    );
    await this.page.goto(blankUrl);
    await this.page.evaluate((values) => {
      localStorage.clear();
      Object.assign(localStorage, values);
    }, storage);

    // A running Metro would reload the page whenever a source file changes.
    await this.page.routeWebSocket(/\/(hot|message)$/, () => undefined);
    await this.page.goto(`${process.env.PREVIEW_URL}/${linkPath}`, { timeout: LOAD_TIMEOUT_MS });
  }

  async navigate<Route extends keyof RootParamList>(
    name: Route,
    params?: RootParamList[Route],
  ): Promise<void> {
    await this.page.evaluate(
      (payload) => window.navigationRef.dispatch({ type: 'NAVIGATE', payload }),
      { name: name as string, params: params as object | undefined, pop: true },
    );
  }

  /** Earlier screens stay in the document, so only a visible match counts. */
  getText(text: Name): Locator {
    return this.page.getByText(text).filter({ visible: true }).last();
  }

  /** Presses the last match, which is the one on top when a dialog repeats a button's label. */
  async press(name: Name, role: Parameters<Page['getByRole']>[0] = 'button'): Promise<void> {
    await this.page.getByRole(role, { name }).last().click();
  }

  async openTab(name: keyof TabParamList): Promise<void> {
    await this.page.getByTestId(`tab-${name}`).click();
  }

  async fillField(label: Name, text: string): Promise<void> {
    await this.page.getByRole('textbox', { name: label, exact: true }).last().fill(text);
  }

  async selectOption(fieldLabel: string, optionLabel: string): Promise<void> {
    await this.page.getByRole('button', { name: fieldLabel, exact: true }).last().click();
    await this.page.getByRole('dialog').last().getByText(optionLabel, { exact: true }).click();
  }

  /** `isoDate` is `yyyy-MM-dd`, or `yyyy-MM-ddTHH:mm` for a field with a time. */
  async pickDate(fieldLabel: string, isoDate: string): Promise<void> {
    await this.page.getByRole('button', { name: fieldLabel, exact: true }).last().click();
    await this.page.getByLabel('Date picker').fill(isoDate);
    await this.press('Done');
  }

  /** Runs `openPicker` and answers the file dialog that it opens. */
  async pickFile(
    openPicker: () => Promise<void>,
    file: string | { name: string; mimeType: string; buffer: Buffer },
  ): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), openPicker()]);
    await chooser.setFiles(file);
  }

  /** Leaves requests to `path` unanswered, which holds a screen in its loading state. */
  async stallRequests(path: RegExp): Promise<void> {
    await this.page.route(matchApiPath(path), () => undefined);
  }

  async stubRequests(path: RegExp, json: unknown, status = 200): Promise<void> {
    const headers = { 'Access-Control-Allow-Origin': '*' };
    await this.page.route(matchApiPath(path), (route) => route.fulfill({ status, json, headers }));
  }

  async failRequests(path: RegExp): Promise<void> {
    await this.stubRequests(path, { code: 'internal_error', message: 'Stubbed failure.' }, 500);
  }

  async setOnline(isOnline: boolean): Promise<void> {
    await this.page.context().setOffline(!isOnline);
  }

  async expectNoAccessibilityViolations(): Promise<void> {
    // Soft, so that one run reports the violations of every screen in the test. Polled, because
    // contrast is meaningful only at rest and Playwright cannot see JavaScript animations end.
    const softExpect = expect.configure({ soft: true });
    await softExpect.poll(() => this.listAccessibilityViolations()).toEqual([]);
  }

  private async listAccessibilityViolations(): Promise<string[]> {
    const { violations } = await new AxeBuilder({ page: this.page })
      .withTags(['wcag2a', 'wcag2aa'])
      // These concern a browser's Tab key. On a phone, aria-hidden alone hides a screen, and a
      // screen reader scrolls a view that has no focusable content.
      .disableRules(['aria-hidden-focus', 'scrollable-region-focusable'])
      .analyze();
    return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  }
}

function matchApiPath(path: RegExp): (url: URL) => boolean {
  const { apiUrl } = getTestServer();
  return (url) => url.origin === apiUrl && path.test(url.pathname);
}
