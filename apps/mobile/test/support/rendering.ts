// For tests that render React against the real server.
import { onlineManager } from '@tanstack/react-query';
import { cleanup, configure } from '@testing-library/react-native';
import { saveSession } from '@/lib/session/store';

// The first screen of a run waits for the whole app to be compiled.
configure({ asyncUtilTimeout: 60_000 });

// Replies arrive when the server sends them, which no act() can enclose.
const { error } = console;
console.error = (message, ...rest) => {
  if (!String(message).includes('not wrapped in act')) error(message, ...rest);
};

afterEach(() => {
  cleanup();
  saveSession(null);
  onlineManager.setOnline(true);
});
