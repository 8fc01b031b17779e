/** The name of a phone's localStorage item, IndexedDB database or cache. Phones share an origin. */
export function getStorageKey(phoneId: string, name: string): string {
  return `phone.${phoneId}.${name}`;
}

export async function deletePhoneStorage(phoneId: string): Promise<void> {
  const prefix = getStorageKey(phoneId, '');
  for (const key of Object.keys(localStorage)) {
    if (key.startsWith(prefix)) localStorage.removeItem(key);
  }
  for (const { name } of await indexedDB.databases()) {
    if (name?.startsWith(prefix)) indexedDB.deleteDatabase(name);
  }
  for (const name of await caches.keys()) {
    if (name.startsWith(prefix)) await caches.delete(name);
  }
}
