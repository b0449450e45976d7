/** Text from storage or from the network may be anything. What is not JSON reads as undefined. */
export function parseJson(text: string | null): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return undefined;
  }
}
