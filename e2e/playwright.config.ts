import {availableParallelism} from 'node:os';
import {defineConfig} from '@playwright/test';
import {LAUNCH} from './support/browser';

export default defineConfig({
    testMatch: '*.spec.ts',
    outputDir: '../test-results',
    reporter: 'list',
    fullyParallel: true,
    workers: Math.min(availableParallelism(), 4),
    timeout: 180_000,
    expect: {timeout: 15_000},
    use: {launchOptions: LAUNCH, actionTimeout: 20_000},
});
