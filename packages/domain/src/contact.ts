import { westernDigits } from './typing/normalise';
import { readPhone } from './typing/phone';

/** Where a tap on the operator's contact leads: its web address, else its e-mail address, else its phone. */
export function contactLink(contact: string): string | undefined {
  const site = /https:\/\/[^\s<>"]*[^\s<>".,;:!?)،]/.exec(contact)?.[0];
  const email = /[\w.+-]+@[\w-]+(\.[\w-]+)+/.exec(contact)?.[0];
  const numbers = westernDigits(contact).match(/(\+212|00212|0)([ .()-]*0)?([ .()-]*\d){9}/g) ?? [];
  const phone = numbers.map(readPhone).find(Boolean);
  return site ?? (email ? `mailto:${email}` : phone ? `tel:${phone}` : undefined);
}
