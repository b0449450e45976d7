import { fetchOverLink, resetLink } from './link';
import { resetPhone } from './phone';

jest.mock('expo/fetch', () => ({ fetch: require('./link').fetchOverLink }));
jest.mock('expo-crypto', () => ({ getRandomValues: (bytes: Uint8Array) => crypto.getRandomValues(bytes) }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
for (const dialog of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${dialog}`, () => ({
    dismiss: async () => true,
  }));
}
jest.mock('react-native/Libraries/AppState/AppState', () => {
  const device = require('./phone');
  return {
    __esModule: true,
    default: {
      get currentState() {
        return device.phone.appState;
      },
      addEventListener: (type: string, listener: () => void) =>
        device.subscribe(type === 'change' ? device.phone.appStateListeners : new Set(), listener),
    },
  };
});

globalThis.fetch = fetchOverLink as typeof fetch;

beforeEach(() => {
  resetPhone();
  resetLink();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});
