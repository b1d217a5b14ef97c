export { expect } from '@playwright/test';

export * from './fixtures';
export * from './screens';
export * from './siteData';
