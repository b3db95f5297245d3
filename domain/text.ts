/** Control characters, zero-width spaces and marks that reverse the text around them. */
const INVISIBLE = /[\u0000-\u001F\u007F\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069]/g;
/** What attaches to the character before it: accents, skin tones and the rest of an emoji. */
const ATTACHED =
  /\u200D.?|[\u0300-\u036F\u20E3\uFE00-\uFE0F\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]/gu;
const FLAG = /[\u{1F1E6}-\u{1F1FF}]{2}/gu;

export function tidy(text: string): string {
  return text.replace(/\s/g, ' ').replace(INVISIBLE, '').replace(/ +/g, ' ').trim().normalize();
}

/** Counts as a reader would, so that an accented letter or an emoji is one character. */
export function visibleLength(text: string): number {
  return [...text.replace(ATTACHED, '').replace(FLAG, '.')].length;
}
