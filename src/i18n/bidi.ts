import { LANGUAGES } from './languages';
import { localeStore } from './locale-store';

const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';
/** Matches when the first letter is Hebrew or Arabic. */
const RIGHT_TO_LEFT_START = /^\P{L}*[\u05d0-\u065f\u066e-\u06ef\u06fa-\u08ff]/u;

export function getTextDirection(text: string): 'ltr' | 'rtl' {
  return RIGHT_TO_LEFT_START.test(text) ? 'rtl' : 'ltr';
}

function wrapInIsolate(text: string, opener: string): string {
  const { direction } = LANGUAGES[localeStore.getState().language];
  return direction === 'rtl' ? opener + text + POP_DIRECTIONAL_ISOLATE : text;
}

/** Keeps the order of `text`, such as a file name, in a right-to-left line. For display only. */
export function isolateText(text: string): string {
  return wrapInIsolate(text, FIRST_STRONG_ISOLATE);
}

/** Like `isolateText`, for text that always reads from the left: a URL, a phone number, "1/2". */
export function isolateLeftToRight(text: string): string {
  return wrapInIsolate(text, LEFT_TO_RIGHT_ISOLATE);
}
