export const DECIMAL_KEY = '.';
export const BACKSPACE_KEY = 'backspace';

/** Longer than any valid price or rate, so that an excess digit gives a message. */
const MAX_TEXT_LENGTH = 15;

/** Returns `text` after a press of `key`: a digit, `DECIMAL_KEY` or `BACKSPACE_KEY`. */
export function applyKey(text: string, key: string): string {
  if (key === BACKSPACE_KEY) {
    return text.slice(0, -1);
  }
  if (text.length >= MAX_TEXT_LENGTH) {
    return text;
  }
  if (key === DECIMAL_KEY) {
    return /[.,]/.test(text) ? text : `${text || '0'}${DECIMAL_KEY}`;
  }
  return text === '0' ? key : text + key;
}

/** Returns whether `text` is the start of an amount below one, which needs no message yet. */
export function isIncompleteAmount(text: string): boolean {
  return /^(0[.,]0?)?$/.test(text);
}
