/** Stores secrets. Keys consist of letters, digits, ".", "-" and "_". */
export interface SecureStorage {
  getSecret(key: string): Promise<string | null>;
  /** A null `value` erases the secret. */
  setSecret(key: string, value: string | null): Promise<void>;
}

export function createMemoryStorage(): SecureStorage {
  const secrets = new Map<string, string | null>();
  return {
    getSecret: async (key) => secrets.get(key) ?? null,
    setSecret: async (key, value) => void secrets.set(key, value),
  };
}
