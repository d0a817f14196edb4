import { defineConfig } from '@playwright/test';
import { execSync } from 'node:child_process';

import { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL } from './e2e/support/addresses';

const VITE_OPTIONS = '--config dev/preview/vite.config.mjs --mode development --logLevel warn';
const serverEnvironment = { API_PORT: String(API_PORT), PREVIEW_PORT: String(PREVIEW_PORT) };

function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ??
    execSync('command -v chromium || command -v chromium-browser || command -v google-chrome')
      .toString()
      .trim()
  );
}

export default defineConfig({
  outputDir: 'build/playwright',
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    reducedMotion: 'reduce',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-background-networking'] },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e/screenshots', testMatch: '*.capture.ts' },
  ],
  webServer: [
    {
      command: `npm run --silent dev:server -- --temporary --port ${API_PORT}`,
      url: `${API_URL}/catalogue`,
      env: serverEnvironment,
      timeout: 180_000,
      reuseExistingServer: !process.env.CI,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 20_000 },
    },
    {
      // A development build, so that React's warnings reach the console.
      command: `npx vite build ${VITE_OPTIONS} && npx vite preview ${VITE_OPTIONS} --port ${PREVIEW_PORT}`,
      url: PREVIEW_URL,
      env: { ...serverEnvironment, NODE_ENV: 'development' },
      timeout: 180_000,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
