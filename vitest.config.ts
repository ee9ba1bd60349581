import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@couples/domain': fileURLToPath(new URL('domain/src/index.ts', import.meta.url)) } },
  test: {
    include: ['{domain,backend}/test/**/*.test.ts', 'mobile/test/{sync,services}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { requireAssertions: true, poll: { timeout: 10_000, interval: 10 } },
  },
});
