declare module 'fs-native-extensions' {
  /** Takes an exclusive kernel lock on the open file. False when another descriptor holds it. */
  export function tryLock(fd: number): boolean;
}
