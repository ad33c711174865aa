import type { LaunchOptions } from '@playwright/test';
import { findChromium } from '../../scripts/chromium.mjs';

/** How tests and benchmarks start Chromium. */
export const launchOptions = (...extraArgs: string[]): LaunchOptions => ({
  executablePath: findChromium(),
  args: ['--disable-gpu', '--disable-quic', ...extraArgs],
});
