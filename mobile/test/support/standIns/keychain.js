// expo-secure-store.
export const keychain = new Map();

export const getItemAsync = async (key) => keychain.get(key) ?? null;
export const deleteItemAsync = async (key) => keychain.delete(key);

export async function setItemAsync(key, value) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key');
  keychain.set(key, value);
}
