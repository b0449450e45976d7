export function apiOrigin(): string {
  return window.location.origin;
}
