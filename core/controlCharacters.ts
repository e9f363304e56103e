/** Terminal escapes, line breaks, and the embeddings, overrides and isolates that reorder the text after them. */
const CONTROLS = /[\p{Cc}\u2028-\u202E\u2066-\u2069]/gu;

export const hasControls = (text: string): boolean => text.search(CONTROLS) >= 0;

/** The text as one line that cannot move the cursor or turn its neighbours round. */
export const withoutControls = (text: string): string =>
  text.replace(CONTROLS, (control) => (/\s/.test(control) ? ' ' : ''));

/** Writes each as `\u202e`, but for line breaks. That is harmless in a terminal, and JSON keeps its meaning. */
export const escapeControls = (text: string): string =>
  text.replace(
    /(?!\n)[\p{Cc}\p{Bidi_Control}]/gu,
    (control) => `\\u${control.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
