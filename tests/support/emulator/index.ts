export * from '../../../dev/server/apiClient';
export * from './alerts';
export * from './database';
export * from './devices';
export * from './sites';
