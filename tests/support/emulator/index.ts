export * from './alerts';
export * from './apiClient';
export * from './database';
export * from './devices';
export * from './sites';
