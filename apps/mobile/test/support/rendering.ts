// For tests that render React against the real server.
import { onlineManager } from '@tanstack/react-query';
import { cleanup, configure } from '@testing-library/react-native';
import { saveSession } from '@/lib/session/store';

configure({ asyncUtilTimeout: 30_000 });

beforeEach(() => {
  // Replies arrive when the server sends them, which no act() can enclose.
  const { error } = console;
  jest.spyOn(console, 'error').mockImplementation((message, ...rest) => {
    if (!String(message).includes('not wrapped in act')) error(message, ...rest);
  });
});

afterEach(() => {
  cleanup();
  saveSession(null);
  onlineManager.setOnline(true);
});
