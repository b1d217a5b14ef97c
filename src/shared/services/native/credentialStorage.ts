import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import type { CredentialStorage } from '../appServices';

const CREDENTIAL_KEY = 'beckon.deviceCredential';
const INSTALL_MARKER_KEY = 'beckon.installMarker';

// Readable while the phone is locked, and never restored onto another device.
const KEYCHAIN_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/** The iOS keychain survives an uninstall, and AsyncStorage does not. */
async function isNewInstall(): Promise<boolean> {
  // tvOS may purge AsyncStorage at any time, which must not unprovision a board.
  if (Platform.isTV) {
    return false;
  }
  return (await AsyncStorage.getItem(INSTALL_MARKER_KEY)) === null;
}

async function getCredential(): Promise<string | null> {
  if (await isNewInstall()) {
    await deleteCredential();
    return null;
  }
  return SecureStore.getItemAsync(CREDENTIAL_KEY, KEYCHAIN_OPTIONS);
}

async function saveCredential(credential: string): Promise<void> {
  await AsyncStorage.setItem(INSTALL_MARKER_KEY, 'true');
  await SecureStore.setItemAsync(CREDENTIAL_KEY, credential, KEYCHAIN_OPTIONS);
}

function deleteCredential(): Promise<void> {
  return SecureStore.deleteItemAsync(CREDENTIAL_KEY, KEYCHAIN_OPTIONS);
}

export const credentialStorage: CredentialStorage = {
  getCredential,
  saveCredential,
  deleteCredential,
};
