const { existsSync } = require('node:fs');
const path = require('node:path');
const { defineConfig } = require('@playwright/test');

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_PHONE_VIEWPORT = { width: 320, height: 640 };

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    CHROMIUM_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((file) => existsSync(file));
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

function buildScreenshotProject(name, textScale, variants) {
  return {
    name,
    testDir: 'e2e/screenshots',
    timeout: 600_000,
    use: { deviceScaleFactor: 1.5, textScale, variants },
  };
}

module.exports = defineConfig({
  globalSetup: './e2e/support/globalSetup.js',
  forbidOnly: Boolean(process.env.CI),
  // Tests share the server's mail queue and the officers' inbox.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: 'http://landfall.localhost',
    viewport: PHONE_VIEWPORT,
    locale: 'en-AU',
    // Not Brisbane, so that a screen that formats a time in the device's zone fails its test.
    timezoneId: 'Australia/Perth',
    permissions: ['local-network-access'],
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
  projects: [
    { name: 'benchmarks', testDir: 'e2e/benchmarks', testMatch: '*.bench.js', timeout: 600_000 },
    { name: 'e2e', testDir: 'e2e', testIgnore: '**/screenshots/**' },
    buildScreenshotProject('screenshots', 1, [
      { name: 'light', colorScheme: 'light', viewport: PHONE_VIEWPORT },
      { name: 'dark', colorScheme: 'dark', viewport: PHONE_VIEWPORT },
      { name: 'narrow', colorScheme: 'light', viewport: SMALL_PHONE_VIEWPORT },
    ]),
    buildScreenshotProject('screenshots-large-text', 2, [
      { name: 'large-text', colorScheme: 'light', viewport: PHONE_VIEWPORT },
    ]),
  ],
});
