import {defineConfig} from 'vitest/config';

export default defineConfig({
  cacheDir: '.cache/vitest',
  test: {
    include: [
      '{domain,server}/src/**/*.test.ts',
      '{harness,scripts}/**/*.test.ts',
    ],
    // Loading the server costs more than most of its tests, so a worker keeps
    // its modules between files. Tests therefore share nothing through module
    // state, and pass collaborators in instead of calling vi.mock.
    isolate: false,
    restoreMocks: true,
    unstubEnvs: true,
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
