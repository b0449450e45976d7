// A phone has no address bar and no reload: the navigator's own guard is the whole of it.
export const guardUnload = (): (() => void) | undefined => undefined;
export const undoHistoryStep = (): void => undefined;
