import { defineConfig } from '@playwright/test';

import base from '../../playwright.config';

export default defineConfig(base, {
  testDir: '.',
  fullyParallel: true,
  timeout: 300_000,
  // The emulator starts a process for each of the first calls.
  expect: { timeout: 60_000 },
  use: { actionTimeout: 60_000, hasTouch: true, contextOptions: { reducedMotion: 'reduce' } },
});
