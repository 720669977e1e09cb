/** Zero to nine on Arabic, Persian, Devanagari and full-width keypads. */
const LOCAL_DIGITS = '٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹०१२३४५६७८९０１２３４５６７８９';
const LOCAL_DIGIT_PATTERN = new RegExp(`[${LOCAL_DIGITS}]`, 'g');

/** Replaces each digit with its ASCII form. */
export function normalizeDigits(text: string): string {
  return text.replace(LOCAL_DIGIT_PATTERN, (digit) => String(LOCAL_DIGITS.indexOf(digit) % 10));
}

/** Returns only the digits of `text`, in ASCII. */
export function extractDigits(text: string): string {
  return normalizeDigits(text).replace(/\D/g, '');
}
