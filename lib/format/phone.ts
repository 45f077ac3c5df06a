import type { MaskArray } from 'react-native-mask-input';

/** "+16175550142" → "(617) 555-0142". A number outside North America stays in E.164. */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+1(\d{3})(\d{3})(\d{4})$/, '($1) $2-$3');
}

/** Selects a mask with room for every digit of `text`: dropping one would change the number. */
export function getPhoneMask(text = ''): MaskArray {
  const digits = text.replace(/\D/g, '');
  const plainPattern = '#'.repeat(digits.length);
  if (text.includes('+')) return createMask(`+${plainPattern}`);
  const nationalDigits = digits.replace(/^1/, '');
  if (nationalDigits.length > 10) return createMask(plainPattern);
  return createMask(digits.startsWith('1') ? '# (###) ###-####' : '(###) ###-####');
}

function createMask(pattern: string): MaskArray {
  return Array.from(pattern, (character) => (character === '#' ? /\d/ : character));
}
