import { createApiClient, expect, test as base } from './fixtures';

/** A Monday, shortly before an 18:00 booking. */
const DEMO_TIME = '2027-01-11T17:52+08:00';
const SETTLE_MS = 350;

export const test = base.extend({
  /** The demo school's logins by label: student, classmate, teacher, dormManager and admin. */
  demo: async ({ server, setClock }, use) => {
    const api = createApiClient(server.apiUrl);
    await setClock(DEMO_TIME);
    await api.post('/test/demo');
    const { body: logins } = await api.get('/dev/logins');
    await use(Object.fromEntries(logins.map(login => [login.label, login])));
  },
});

async function assertControlsAreNamed(page) {
  const tree = await page.locator('#phone').ariaSnapshot();
  expect
    .soft(tree.match(/^\s*- (button|tab|radio|checkbox|switch|textbox|combobox)( \[.*\])?:?$/gm))
    .toBeNull();
}

/**
 * Saves the current screen in both themes, and in Chinese at 320 × 568, under screenshots/.
 * Wait for the screen's content before calling it. It fails when a control has no accessible name.
 */
export async function captureScreen(page, name) {
  const saveVariant = async variant => {
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: `screenshots/${variant}/${name}.png` });
  };
  const viewport = page.viewportSize();
  await page.evaluate(() => document.fonts.ready);
  await page.emulateMedia({ colorScheme: 'dark' });
  await saveVariant('dark');
  await page.emulateMedia({ colorScheme: 'light' });
  await saveVariant('light');
  await assertControlsAreNamed(page);

  await page.evaluate(() => window.preview.setLanguage('zh'));
  await page.setViewportSize({ width: 320, height: 568 });
  await saveVariant('zh-320');
  await page.setViewportSize(viewport);
  await page.evaluate(() => window.preview.setLanguage('en'));
}

export { expect };
