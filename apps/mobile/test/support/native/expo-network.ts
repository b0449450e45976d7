import { phone, subscribe } from '../phone';

export const addNetworkStateListener = (listener: (state: { isConnected: boolean }) => void) =>
  subscribe(phone.networkListeners, listener);
