import { test as baseTest, expect } from '@playwright/test';
import { startFakeBackend } from '../../dev/backend/startFakeBackend';
import { startExchangeSimulator } from '../../dev/simulator/startExchangeSimulator';
import { Launcher } from './Launcher';
import { Preview } from './Preview';

/** Chromium logs each failed HTTP request, and tests make requests fail on purpose. */
const FAILED_REQUEST_MESSAGE = /^Failed to load resource/;

/** Each test has its own exchanges, backend and phone, and fails on a console error. */
export const test = baseTest.extend({
  simulator: async ({ browserName: _browserName }, provide) => {
    const simulator = await startExchangeSimulator();
    await provide(simulator);
    await simulator.close();
  },
  backend: async ({ simulator }, provide) => {
    const backend = await startFakeBackend({ simulatorUrl: simulator.url });
    await provide(backend);
    await backend.close();
  },
  serverUrls: async ({ simulator, backend, page }, provide) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack));
    page.on('console', message => {
      if (message.type() === 'error' && !FAILED_REQUEST_MESSAGE.test(message.text())) {
        errors.push(message.text());
      }
    });
    await provide({ simulatorUrl: simulator.url, backendUrl: backend.url });
    await page.goto('about:blank');
    expect(errors, 'console errors').toEqual([]);
  },
  preview: ({ page, serverUrls }, provide) => provide(new Preview(page, serverUrls)),
  launcher: ({ page, serverUrls }, provide) => provide(new Launcher(page, serverUrls)),
});

export { expect };
