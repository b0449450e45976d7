/** A decimal with exactly two places, as the API and the database write it: "14.50". */
export type Decimal = string;

export const DECIMAL_PATTERN = /^\d{1,9}(\.\d{1,2})?$/;

/** "14.5" is 1450. The digits are joined as text, so no floating point is involved. */
export function toHundredths(decimal: string): number {
  const [whole = '', fraction = ''] = decimal.split('.');
  return Number(whole + fraction.padEnd(2, '0'));
}

export function fromHundredths(hundredths: number): Decimal {
  const digits = String(hundredths).padStart(3, '0');
  return `${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

export function orderTotal(requestedKg: number, unitPriceMad: Decimal): Decimal {
  return fromHundredths(requestedKg * toHundredths(unitPriceMad));
}
