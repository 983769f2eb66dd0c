import { defineConfig } from '@playwright/test';

// Otherwise Google's auth library looks for a cloud metadata server.
process.env.METADATA_SERVER_DETECTION = 'none';

// Metro's development bundle takes several times as long to load as an exported one.
const timeoutMultiplier = process.env.AKOMA_ATTACHED ? 3 : 1;

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  reporter: 'list',
  forbidOnly: !process.env.AKOMA_ATTACHED,
  retries: 0,
  workers: process.env.AKOMA_ATTACHED ? 1 : 2,
  timeout: 120_000 * timeoutMultiplier,
  expect: { timeout: 30_000 * timeoutMultiplier },
  use: {
    baseURL: process.env.AKOMA_APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 30_000 * timeoutMultiplier,
    navigationTimeout: 60_000 * timeoutMultiplier,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.AKOMA_CHROMIUM },
  },
});
