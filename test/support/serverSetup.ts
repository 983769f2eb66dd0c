import { vi } from 'vitest';

// The files of a worker share Firebase's packages, which are slow to load, and no module of ours.
vi.resetModules();
await import('./enforceIndexes');
