const { defineConfig } = require('@playwright/test');
const { ANDROID, DESKTOP, launchOptions } = require('./test/support/chromium');

module.exports = defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120000,
  expect: { timeout: 15000 },
  use: { launchOptions, actionTimeout: 30000, permissions: ['clipboard-read', 'clipboard-write'] },
  projects: [
    { name: 'android', use: ANDROID },
    { name: 'desktop', use: DESKTOP, testMatch: /(typing|undo|large|longParagraph)\.spec\.js/ },
  ],
});
