import type { CredentialStorage } from '../appServices';

const CREDENTIAL_KEY = 'beckon.deviceCredential';

export const credentialStorage: CredentialStorage = {
  getCredential: async () => localStorage.getItem(CREDENTIAL_KEY),
  saveCredential: async (credential) => {
    localStorage.setItem(CREDENTIAL_KEY, credential);
    // Exempts the origin from eviction. Not awaited, because Firefox prompts the user.
    // navigator.storage is undefined outside a secure context.
    void navigator.storage?.persist();
  },
  deleteCredential: async () => localStorage.removeItem(CREDENTIAL_KEY),
};
