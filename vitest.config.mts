import { defineConfig } from 'vitest/config';
import { fromRoot, ROOT } from './scripts/lib/paths';
import { EXAMPLE_SETTINGS, moduleAliases } from './scripts/lib/settings';

const settingsFile = fromRoot(process.env.AKOMA_SETTINGS ?? EXAMPLE_SETTINGS);

const project = (name: string, folders: string[]) => ({
  extends: true as const,
  test: { name, include: folders.map((folder) => `test/${folder}/**/*.test.ts`) },
});

export default defineConfig({
  cacheDir: '.akoma/cache/vite',
  resolve: { alias: { ...moduleAliases(settingsFile), '@': ROOT } },
  test: {
    reporters: 'verbose',
    maxWorkers: 2,
    testTimeout: 120_000,
    hookTimeout: 120_000,
    projects: [
      project('domain', ['domain']),
      project('server', ['server', 'rules', 'contracts']),
      project('release', ['release']),
    ],
  },
});
