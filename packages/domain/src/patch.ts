/** The part of `wanted` that differs from what is stored. Sending only this never undoes another device's change. */
export function patchBetween<Wanted extends object>(
  stored: Partial<Record<keyof Wanted, unknown>>,
  wanted: Wanted,
): Partial<Wanted> {
  const differing = Object.entries(wanted).filter(
    ([field, value]) => value !== stored[field as keyof Wanted],
  );
  return Object.fromEntries(differing) as Partial<Wanted>;
}
