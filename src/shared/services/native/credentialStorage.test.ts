import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import { credentialStorage } from './credentialStorage';

const mockKeychain = new Map();
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(async (key) => mockKeychain.get(key) ?? null),
  setItemAsync: jest.fn(async (key, value) => mockKeychain.set(key, value)),
  deleteItemAsync: jest.fn(async (key) => mockKeychain.delete(key)),
}));

const isTvSpy = jest.spyOn(Platform, 'isTV', 'get');

beforeEach(async () => {
  isTvSpy.mockReturnValue(false);
  await credentialStorage.saveCredential('credential-1');
});

it('returns the saved credential', async () => {
  expect(await credentialStorage.getCredential()).toBe('credential-1');
});

it('returns null after the credential is deleted', async () => {
  await credentialStorage.deleteCredential();

  expect(await credentialStorage.getCredential()).toBeNull();
});

it('saves the credential so that a locked phone can read it', () => {
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(expect.any(String), 'credential-1', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

it('deletes the credential of an earlier install', async () => {
  await AsyncStorage.clear();

  expect(await credentialStorage.getCredential()).toBeNull();
  expect(mockKeychain.size).toBe(0);
});

it('keeps the credential when the install marker cannot be read', async () => {
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('read failed'));

  await expect(credentialStorage.getCredential()).rejects.toThrow('read failed');
  expect(await credentialStorage.getCredential()).toBe('credential-1');
});

it('rejects when the keychain cannot be read', async () => {
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('keychain locked'));

  await expect(credentialStorage.getCredential()).rejects.toThrow('keychain locked');
});

it('keeps the credential when a TV purges AsyncStorage', async () => {
  isTvSpy.mockReturnValue(true);
  await AsyncStorage.clear();

  expect(await credentialStorage.getCredential()).toBe('credential-1');
});
