import { defineConfig } from 'vitest/config';

// East of UTC, where a date that slips through local midnight comes out a day early.
process.env.TZ = 'Australia/Melbourne';

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    include: ['tests/**/*.test.ts'],
    // Many tests kill or break the phone on purpose, and it logs each fault.
    silent: 'passed-only',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000, interval: 20 } },
  },
});
