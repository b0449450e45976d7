import type { Database, SqlJsStatic } from 'sql.js';

type Listener<Event> = (event: Event) => void;

function newPhone() {
  return {
    /** SQLite files by path. They go when the app is uninstalled. */
    databases: new Map<string, Database>(),
    diskFull: false,
    /** It stays when the app is uninstalled, as on iOS. */
    keychain: new Map<string, { value: string; options: unknown }>(),
    keychainLocked: false,
    appState: 'active',
    appStateListeners: new Set<Listener<string>>(),
    networkListeners: new Set<Listener<{ isConnected: boolean }>>(),
    tasks: { defined: new Map<string, () => Promise<number>>(), scheduled: new Map<string, object>() },
    notifications: {
      permission: 'undetermined' as 'undetermined' | 'granted' | 'denied',
      userAllows: true,
      calls: [] as string[],
      channels: new Map<string, { name: string }>(),
      showsInForeground: false,
      tray: [] as { identifier: string; content: { title: string; body: string }; trigger: unknown }[],
      lastTap: null as unknown,
      tapListeners: new Set<Listener<unknown>>(),
    },
  };
}

// On the global, because the phone outlives the modules that a restart of the app loads anew.
const holder = globalThis as { phone?: ReturnType<typeof newPhone> & { sqlite?: SqlJsStatic } };

/** What the stand-ins for the native modules read and write. */
export const phone = (holder.phone ??= newPhone());

/** The files stay open but lose their rows. */
export function eraseAppFiles() {
  phone.databases.forEach((database) => database.run('DELETE FROM entries'));
}

export function resetPhone() {
  eraseAppFiles();
  Object.assign(phone, newPhone(), { databases: phone.databases });
}

export function setAppState(state: 'active' | 'inactive' | 'background') {
  phone.appState = state;
  [...phone.appStateListeners].forEach((listener) => listener(state));
}

export function reportNetwork(isConnected: boolean) {
  phone.networkListeners.forEach((listener) => listener({ isConnected }));
}

export function tapNotification(request: unknown) {
  const response = { notification: { request } };
  phone.notifications.lastTap = response;
  phone.notifications.tapListeners.forEach((listener) => listener(response));
}

/** What the system does every so often. Gives each task's result. */
export function runBackgroundTasks() {
  return Promise.all([...phone.tasks.defined.values()].map((task) => task()));
}

export function subscribe<Event>(listeners: Set<Listener<Event>>, listener: Listener<Event>) {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
}

/** Every row of the database that holds an account's data. */
export function accountRows() {
  const [, database] = [...phone.databases].find(([path]) => path.endsWith('account.db')) ?? [];
  return (database?.exec('SELECT key, value FROM entries')[0]?.values ?? []) as [string, string][];
}
