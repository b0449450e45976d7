import { expect, it } from 'vitest';
import { contactLink } from './contact';

it.each([
  ['Souk desk: 05 28 00 00 00 (9 to 17)', 'tel:+212528000000'],
  ['اتصل ٠٦١٢٣٤٥٦٧٨', 'tel:+212612345678'],
  ['+212 (0)6-12-34-56-78', 'tel:+212612345678'],
  ['Write to help@example.org.', 'mailto:help@example.org'],
  ['WhatsApp (https://wa.me/212612345678), or 0528000000', 'https://wa.me/212612345678'],
  ['javascript:alert(1)', undefined],
  ['Stall 12, the wholesale market', undefined],
])('%s leads to %s', (contact, link) => {
  expect(contactLink(contact)).toBe(link);
});
