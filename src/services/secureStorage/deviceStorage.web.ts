import AsyncStorage from "@react-native-async-storage/async-storage";

import { createMemoryStorage, type SecureStorage } from "./secureStorage";

/** A browser has no keychain, so passwords last only until the page is closed. */
export const passwordStorage = createMemoryStorage();

export const tokenStorage: SecureStorage = {
  getSecret: (key) => AsyncStorage.getItem(key),
  setSecret: (key, value) =>
    value === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, value),
};
