import * as tsx from 'tsx/cjs/api';
import { defineConfig } from 'vitest/config';

const { EXAMPLE_SETTINGS, moduleAliases } = tsx.require(
  './scripts/lib/settings.ts',
  import.meta.url,
);

const aliases = moduleAliases(process.env.AKOMA_SETTINGS ?? EXAMPLE_SETTINGS);

const project = (name, folders, options) => ({
  extends: true,
  test: { name, ...options, include: folders.map((folder) => `test/${folder}/**/*.test.ts`) },
});

export default defineConfig({
  cacheDir: '.akoma/cache/vite',
  resolve: { alias: { ...aliases, '@': import.meta.dirname } },
  test: {
    env: { METADATA_SERVER_DETECTION: 'none' },
    reporters: 'verbose',
    maxWorkers: 2,
    testTimeout: 120_000,
    hookTimeout: 120_000,
    projects: [
      project('domain', ['domain']),
      project('server', ['server', 'rules', 'contracts', 'soak'], {
        isolate: false,
        setupFiles: ['test/support/serverSetup.ts'],
      }),
      project('release', ['release']),
    ],
  },
});
