export { expect } from '@playwright/test';
export { sizes } from './device';
export { test } from './fixtures';
export type { Phone } from './phone';
