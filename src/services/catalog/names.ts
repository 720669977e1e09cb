import { lookup as lookUpMime } from 'mime-types';
import { EngineError } from '../common/errors';
import { MAX_NAME_LENGTH } from '../common/limits';

const FORBIDDEN_CHARACTERS = /[/\u0000-\u001f\u007f]/g;
const EXTENSION = /(\.tar)?\.[^.\s]{1,16}$/i;

function normalizeName(name: string): string {
  return name.normalize('NFC').trim();
}

/** Returns the normalised form of a name that the user typed, or throws an EngineError. */
export function validateName(input: string): string {
  const name = normalizeName(input);
  if (name === '') throw new EngineError('nameEmpty');
  if (Array.from(name).length > MAX_NAME_LENGTH) {
    throw new EngineError('nameTooLong', { count: MAX_NAME_LENGTH });
  }
  if (name !== sanitizeName(name)) throw new EngineError('nameInvalid');
  return name;
}

/** `extension` includes its dot. A leading dot, as in `.profile`, starts no extension. */
export function splitExtension(name: string): { stem: string; extension: string } {
  const index = name.search(EXTENSION);
  if (index <= 0) return { stem: name, extension: '' };
  return { stem: name.slice(0, index), extension: name.slice(index) };
}

/** Appends the extension of `previousName`, unless `input` is empty or has that or a known one. */
export function keepExtension(input: string, previousName: string): string {
  const name = normalizeName(input);
  const { extension } = splitExtension(name);
  const previousExtension = splitExtension(previousName).extension;
  const hasExtension =
    extension.toLowerCase() === previousExtension.toLowerCase() || lookUpMime(extension);
  return name === '' || hasExtension ? name : name + previousExtension;
}

function joinWithinLimit(stem: string, suffix: string): string {
  if (stem.length + suffix.length <= MAX_NAME_LENGTH) return stem + suffix;
  const stemLength = MAX_NAME_LENGTH - Array.from(suffix).length;
  return Array.from(stem).slice(0, stemLength).join('') + suffix;
}

/** Makes a valid name of one that cannot be refused, such as that of an uploaded file. */
export function sanitizeName(input: string): string {
  const name = normalizeName(input).replace(FORBIDDEN_CHARACTERS, '_');
  if (name === '' || name === '.' || name === '..') return '_';
  const { stem, extension } = splitExtension(name);
  return joinWithinLimit(stem, extension);
}

/**
 * Returns `name`, or else one of `a (2).jpg`, `a (3).jpg`, ... that is free and follows a taken one.
 * The exponential search takes O(log n) lookups for n namesakes, and may skip a gap among them.
 */
export function createUniqueName(
  name: string,
  type: 'file' | 'folder',
  isTaken: (candidate: string) => boolean,
): string {
  if (!isTaken(name)) return name;
  const { stem, extension } =
    type === 'file' ? splitExtension(name) : { stem: name, extension: '' };
  const formatName = (number: number) => joinWithinLimit(stem, ` (${number})${extension}`);
  let freeNumber = 2;
  while (isTaken(formatName(freeNumber))) freeNumber *= 2;
  let takenNumber = freeNumber / 2;
  while (freeNumber - takenNumber > 1) {
    const middleNumber = Math.floor((takenNumber + freeNumber) / 2);
    if (isTaken(formatName(middleNumber))) takenNumber = middleNumber;
    else freeNumber = middleNumber;
  }
  return formatName(freeNumber);
}
