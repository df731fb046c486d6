/** The zeros of Arabic-Indic, Persian, Bengali and Malayalam. Each is followed by its one to nine. */
const zeros = [0x0660, 0x06f0, 0x09e6, 0x0d66];
const nativeDigit = /[\u0660-\u0669\u06F0-\u06F9\u09E6-\u09EF\u0D66-\u0D6F]/g;

/** Direction marks and zero-width characters, which keyboards and copying add unseen. */
const invisible = /[\u061C\u200B-\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;

/** Typed text with Latin digits, and without invisible marks or surrounding space. */
export function latinDigits(typed: string): string {
  return typed
    .replace(invisible, '')
    .replace(nativeDigit, (digit) => {
      const point = digit.charCodeAt(0);
      return String(point - Math.max(...zeros.filter((zero) => zero <= point)));
    })
    .trim();
}

/** Reads a number with at most one separator, which is always the decimal one. Null if it is anything else. */
export function parseDecimal(typed: string): number | null {
  const plain = latinDigits(typed)
    .replace(/[,\u066B\u060C]/g, '.')
    .replace(/^[-\u2212\u2013]\s*/, '-');
  if (!/^[-+]?(\d+(\.\d*)?|\.\d+)$/.test(plain)) return null;
  // JSON has no negative zero, and adding zero turns it into the plain one.
  const value = Number(plain) + 0;
  return Number.isFinite(value) ? value : null;
}

export const normalizeEmployeeCode = (typed: string): string => latinDigits(typed).toUpperCase();
