import type { Notification } from '@poultry-market/domain';
import type { Unsubscribe } from '../runtime/listeners';
import type { Tap } from './tap';

/** 'unavailable' is a browser that has no notifications to allow. */
export type PermissionState = 'granted' | 'denied' | 'undetermined' | 'unavailable';

/** Where events come from. A gateway for a push service would implement this too. */
export interface PushGateway {
  register(token: string): Promise<void>;
  onReceive(handler: (notification: Notification) => void): Unsubscribe;
  permissionState(): Promise<PermissionState>;
}

/** The system's own notifications. */
export interface Notifier {
  /** 'undetermined' for as long as the system would still show its prompt. */
  permission(): Promise<PermissionState>;
  /** Must come before `askPermission` and `show`. */
  prepare(channelName: string): Promise<void>;
  askPermission(): Promise<void>;
  show(text: { title: string; body: string }, tap: Tap): Promise<void>;
  /** Includes the tap that started the app. */
  onTap(listener: (tap: Tap) => void): Unsubscribe;
  dismissAll(): Promise<void>;
  /** Absent in a browser, where a page cannot open them. */
  readonly openSettings?: () => Promise<void>;
}
