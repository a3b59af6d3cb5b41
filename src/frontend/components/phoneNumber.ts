const WRITTEN_NUMBER = /^\(?\+?[\d\s()./-]+$/;
/** Shorter ones are emergency and service codes. E.164 allows 15 digits. */
const DIALLED_NUMBER = /^\+?\d{6,15}$/;
/** A slash may follow an area code, which is shorter than this. */
const TWO_NUMBERS = /(\d\D*){7}\/(\D*\d){7}/;

/**
 * A `tel:` link if the whole contact is a phone number, and otherwise null.
 * A stranger typed it, so it never becomes any other link, nor a `*#` code.
 */
export function callLink(contact: string): string | null {
  if (!WRITTEN_NUMBER.test(contact) || TWO_NUMBERS.test(contact)) return null;
  // In "+44 (0)20…" the zero is dialled only at home.
  const written = contact.includes('+') ? contact.replace('(0)', '') : contact;
  const number = written.replace(/[^\d+]/g, '');
  return DIALLED_NUMBER.test(number) ? `tel:${number}` : null;
}
