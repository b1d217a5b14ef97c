import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
export const BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'build');

export const EMULATOR_LOG_PATH = path.join(BUILD_DIRECTORY, 'logs/emulators.log');
export const EXPO_LOG_PATH = path.join(BUILD_DIRECTORY, 'logs/expo.log');
