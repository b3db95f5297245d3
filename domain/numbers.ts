/** Number pads in some languages type full-width, Arabic or Persian digits. */
export function withPlainDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) & 0xf));
}

/** Reads a number as people type it: with a decimal comma, stray spaces or a trailing V. */
export function parseDecimal(text: string): number | null {
  const typed = withPlainDigits(text).replace(/\s+/g, ' ').trim().replace('\u2212', '-');
  const number = /^([-+]?\d+)(?: ?[.,\u066B] ?(\d*))? ?(?:v|volts?|voltios?)?$/i.exec(typed);
  return number ? Number(`${number[1]}.${number[2] ?? ''}`) : null;
}
