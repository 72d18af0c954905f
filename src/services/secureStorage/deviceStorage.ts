import * as SecureStore from "expo-secure-store";

import type { SecureStorage } from "./secureStorage";

// Background refresh runs while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const keychain: SecureStorage = {
  getSecret: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setSecret: (key, value) =>
    value === null
      ? SecureStore.deleteItemAsync(key, OPTIONS)
      : SecureStore.setItemAsync(key, value, OPTIONS),
};

export const passwordStorage = keychain;
export const tokenStorage = keychain;
