import { expect, type Locator, type Page } from '@playwright/test';
import type { Session } from '../../core/api/account.ts';
import type { EntitlementStatus } from '../../core/entitlement.ts';
import { SCAN_DEADLINE_MS } from '../../core/limits.ts';
import { dataPath } from '../../server/testing/sharedData.ts';

/** One person using the app in `page`, against the demo at `url`. */
export class Shopper {
  readonly page: Page;
  readonly url: string;
  private session: Session | undefined;

  constructor(page: Page, url: string) {
    this.page = page;
    this.url = url;
  }

  button = (name: string | RegExp): Locator => this.page.getByRole('button', { name, exact: true });
  tab = (name: string): Locator => this.page.getByRole('tab', { name });
  // Screens further down the stack stay in the page, hidden from the accessibility tree.
  private onTop = (found: Locator): Locator =>
    found.and(this.page.locator(':visible:not([aria-hidden="true"] *)'));
  text = (text: string | RegExp): Locator => this.onTop(this.page.getByText(text));
  all = (testId: string): Locator => this.onTop(this.page.getByTestId(testId));

  /** Calls the server as this user, past the app. */
  async api(method: string, path: string, data?: object) {
    const headers = this.session && { authorization: `Bearer ${this.session.sessionToken}` };
    const response = await this.page.request.fetch(this.url + path, { method, data, headers });
    await expect(response).toBeOK();
    return response.status() === 204 ? undefined : response.json();
  }

  /** Opens the app as a new, onboarded user who has given consent. */
  async signIn(status: EntitlementStatus = 'trial', profile: object = {}): Promise<void> {
    this.session = await this.api('POST', '/demo/session', { status });
    await this.api('PATCH', '/profile', { currency: 'USD', budgetMin: 0, budgetMax: 150, ...profile });
    await this.page.goto(`${this.url}/health`);
    await this.page.evaluate(
      (session) => localStorage.setItem('outfit.session', session),
      JSON.stringify(this.session),
    );
    await this.page.goto(this.url);
    await expect(this.button(status === 'none' ? 'Start trial' : 'Take photo')).toBeVisible();
  }

  setStatus = (status: EntitlementStatus) =>
    this.api('POST', `/demo/store/customers/${this.session?.userId}/status`, { status });

  /** `photo` is a path inside the shared data, or a JPEG. */
  async pick(photo: string | Buffer, button = 'Upload photo'): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.button(button).click()]);
    await chooser.setFiles(
      typeof photo === 'string'
        ? dataPath(photo)
        : { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: photo },
    );
  }

  seesResult = (): Promise<void> =>
    expect(this.all('product-card').first()).toBeVisible({ timeout: SCAN_DEADLINE_MS });

  async scan(photo: string | Buffer = 'looks/beach.jpg'): Promise<void> {
    await this.pick(photo);
    await this.seesResult();
  }

  async showAllProducts(): Promise<void> {
    const more = this.button(/^Show \d+ more/);
    if (await more.isVisible()) await more.click();
  }

  async prices(): Promise<number[]> {
    return (await this.all('product-price').allTextContents()).map((text) =>
      Number(text.replace(/[^\d.]/g, '')),
    );
  }

  back = (): Promise<void> => this.button('Back').click();

  /** Loads the page again, as a phone would start the app: from its own copy, with or without a network. */
  async restart(path = '/'): Promise<void> {
    const isAppFile = ({ pathname }: URL) => pathname === '/' || pathname.startsWith('/assets/');
    await this.page.route(isAppFile, async (route) => route.fulfill({ response: await route.fetch() }));
    await this.page.goto(this.url + path);
  }
}
