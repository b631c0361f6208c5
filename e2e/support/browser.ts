import type {BrowserContextOptions, LaunchOptions} from '@playwright/test';

export const LAUNCH: LaunchOptions = {executablePath: process.env.FEED_CHROMIUM, args: ['--disable-quic']};

export const PHONE: BrowserContextOptions = {
    viewport: {width: 390, height: 844},
    hasTouch: true,
    timezoneId: 'Asia/Kolkata',
    // Each run's server makes a new certificate authority, which the browser has no way to be told about.
    ignoreHTTPSErrors: true,
};
