const SHAREABLE = /^\/(offer|order)\/[0-9a-f-]{36}/;

let waiting: { path: string; userId: string | undefined } | undefined;

/** Keeps the address of an offer or an order during sign-in: for anyone, or for the user whose session ended there. */
export function holdReturnPath(address: string, userId?: string): void {
  const path = SHAREABLE.exec(address)?.[0];
  if (path) waiting = { path, userId };
}

export function takeReturnPath(userId: string): string | undefined {
  const held = waiting;
  waiting = undefined;
  return (held?.userId ?? userId) === userId ? held?.path : undefined;
}
