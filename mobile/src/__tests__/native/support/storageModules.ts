export function createKeychainModule() {
  const passwords = new Map<string, string>();
  return {
    passwords,
    getSupportedBiometryType: jest.fn().mockResolvedValue(null),
    setGenericPasswordForOptions: jest.fn(async ({ service }, _username, password) => {
      passwords.set(service, password);
      return { service, storage: 'keychain' };
    }),
    getGenericPasswordForOptions: jest.fn(
      async ({ service }) =>
        passwords.has(service) && {
          service,
          password: passwords.get(service),
          storage: 'keychain',
        },
    ),
    resetGenericPasswordForOptions: async ({ service }) => passwords.delete(service),
  };
}

export function createAsyncStorageModule() {
  const values = new Map<string, string>();
  return {
    legacy_getAllKeys: async () => [...values.keys()],
    legacy_multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    legacy_multiSet: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
    legacy_multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}
