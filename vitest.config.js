import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,tools}/**/*.test.ts'],
    exclude: ['**/*.native.test.ts'],
    setupFiles: ['src/common/testing/seedProperties.ts'],
    silent: 'passed-only',
    // Nothing here is timed: the limits only end a test that hangs.
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: {poll: {timeout: 20_000}},
  },
});
