/** Reads three or six hex digits, with or without `#` and surrounding spaces, as `#RRGGBB`. */
export function parseHexColor(text: string): string | null {
  const digits = text.trim().replace(/^#/, '').toUpperCase();
  if (/^[0-9A-F]{3}$/.test(digits)) {
    return `#${digits.replace(/./g, digit => digit + digit)}`;
  }
  return /^[0-9A-F]{6}$/.test(digits) ? `#${digits}` : null;
}

/** True when more digits can make `text` a valid colour. */
export function isHexColorPrefix(text: string): boolean {
  return /^#?[0-9A-F]{0,5}$/i.test(text.trim());
}
