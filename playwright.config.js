const { existsSync } = require('node:fs');
const path = require('node:path');

const onPath = process.env.PATH.split(path.delimiter).map((folder) => path.join(folder, 'chromium'));

module.exports = {
  testDir: 'e2e',
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 10_000 },
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 15_000,
    launchOptions: {
      executablePath: process.env.CHROMIUM ?? onPath.find(existsSync),
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
};
