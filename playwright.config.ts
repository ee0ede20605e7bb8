import { defineConfig } from '@playwright/test';
import which from 'which';

const previewPort = Number(process.env.PREVIEW_PORT ?? 8083);

const executablePath = [process.env.CHROMIUM_PATH, 'chromium', 'chromium-browser', 'google-chrome']
  .map(command => command && which.sync(command, { nothrow: true }))
  .find(Boolean);
if (!executablePath)
  throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH to its executable.');

export default defineConfig({
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  forbidOnly: true,
  use: {
    baseURL: `http://127.0.0.1:${previewPort}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // Neither UTC nor a test school's timezone, so that a time formatted in the phone's zone fails.
    timezoneId: 'Asia/Kabul',
    reducedMotion: 'reduce',
    actionTimeout: 20_000,
    launchOptions: { executablePath },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
  webServer: {
    command: `npx metro serve --config dev/metro.config.js --host 127.0.0.1 --port ${previewPort}`,
    // Waiting for the bundle keeps the first build out of the first test's time.
    url: `http://127.0.0.1:${previewPort}/dev/preview/index.bundle?platform=web&dev=false&minify=false`,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
});
