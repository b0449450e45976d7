const SHAREABLE = /^\/(offer|order)\/[0-9a-f-]{36}/;

let waiting: string | null = null;

/** Keeps a link to an offer or an order while its reader signs in. */
export function holdReturnPath(path: string): void {
  waiting = SHAREABLE.exec(path)?.[0] ?? waiting;
}

export function takeReturnPath(): string | null {
  const path = waiting;
  waiting = null;
  return path;
}
