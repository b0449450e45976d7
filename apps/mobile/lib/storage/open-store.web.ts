import type { Store, StoreName } from './types';

/** expo-sqlite's web build fails in a second tab and over plain http. */
export function openStore(name: StoreName): Store {
  const prefix = `poultry-market.${name}.`;
  const remove = (key: string): void => localStorage.removeItem(prefix + key);

  return {
    read: (key) => localStorage.getItem(prefix + key),
    write: (key, value) => (value === null ? remove(key) : localStorage.setItem(prefix + key, value)),
    keys: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
    erase: (keys) => keys.forEach(remove),
  };
}
