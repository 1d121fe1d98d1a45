import { test as base, expect } from '@playwright/test';
import { createDriver } from './driver';

/** Gives each test the `app` to drive, and fails it on any error that the page did not catch. */
export const test = base.extend({
  async app({ page }, runTest) {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await runTest(createDriver(page));
    expect(errors).toEqual([]);
  },
});

export { expect };
