import { MAX_FILE_COUNT } from '../common/limits';
import type { Catalog } from './catalog';
import { getFileKind } from './file-kind';
import type { FileItem, Folder } from './model';

export interface SortOrder {
  sortField: 'name' | 'date' | 'size' | 'type';
  sortDescending: boolean;
}

/** Above this many new files, one full sort is faster than inserting each. */
const MAX_INSERT_COUNT = 200;
const NON_ASCII = /[^ -~]/;
/** Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel marks. */
const COMBINING_MARKS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]/g;
/** Letters that Unicode does not decompose. */
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};
/** Arabic, Persian and Devanagari. */
const ZERO_CODES = [0x0966, 0x06f0, 0x0660];

function toAsciiDigit(digit: string): string {
  const code = digit.charCodeAt(0);
  return String(code - (ZERO_CODES.find((zeroCode) => zeroCode <= code) ?? code));
}

/** Removes the differences of case, accents and digit script, for sorting and searching. */
export function foldText(text: string): string {
  if (!NON_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(/[ßæœøłđı]/g, (letter) => BASE_LETTERS[letter] ?? letter)
    .replace(/[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f]/g, toAsciiDigit);
}

const isDigit = (code: number) => code >= 0x30 && code <= 0x39;

/** Puts each number's length before its digits. A regular expression is slower on Hermes. */
function encodeNumbers(text: string): string {
  let encoded = '';
  let start = 0;
  for (let index = 0; index < text.length; index++) {
    if (!isDigit(text.charCodeAt(index))) continue;
    encoded += text.slice(start, index);
    while (text[index] === '0') index++;
    start = index;
    while (isDigit(text.charCodeAt(index))) index++;
    encoded += '0' + String.fromCharCode(1 + index - start);
  }
  return encoded + text.slice(start);
}

const keysByName = new Map<string, string>();

function getNameKey(name: string): string {
  let key = keysByName.get(name);
  if (key === undefined) {
    const encoded = encodeNumbers(foldText(name));
    // The extension's dot sorts lowest, so that `a.txt` precedes `a (2).txt`.
    const dotIndex = encoded.lastIndexOf('.');
    const hasExtension = dotIndex > 0 && encoded[dotIndex + 1] !== '0';
    key = hasExtension ? encoded.slice(0, dotIndex) + '\0' + encoded.slice(dotIndex) : encoded;
    if (keysByName.size >= MAX_FILE_COUNT) keysByName.clear();
    keysByName.set(name, key);
  }
  return key;
}

/** The id gives namesakes a fixed order. */
function getItemKey({ name, id }: FileItem | Folder): string {
  return getNameKey(name) + '\0\0' + id;
}

const INDEX_RADIX = 36;

/** Sorts plain strings that end in each item's index, which Hermes does without calling back. */
function sortByKey<T>(items: readonly T[], getKey: (item: T) => string): T[] {
  return items
    .map((item, index) => getKey(item) + '\0' + index.toString(INDEX_RADIX))
    .sort()
    .map((key) => items[parseInt(key.slice(key.lastIndexOf('\0') + 1), INDEX_RADIX)] as T);
}

function sortByName<T extends FileItem | Folder>(items: readonly T[]): T[] {
  return sortByKey(items, getItemKey);
}

function sortByNumber<T extends FileItem | Folder>(
  items: readonly T[],
  getValue: (item: T) => number,
): T[] {
  return items.slice().sort((left, right) => {
    const difference = getValue(left) - getValue(right);
    if (difference !== 0) return difference;
    const leftKey = getItemKey(left);
    const rightKey = getItemKey(right);
    return Number(leftKey > rightKey) - Number(leftKey < rightKey);
  });
}

/** Returns a new array. Ties are ordered by name. */
export function sortFiles(files: readonly FileItem[], order: SortOrder): FileItem[] {
  const sorted = {
    name: () => sortByName(files),
    date: () => sortByNumber(files, (file) => file.modifiedAt),
    size: () => sortByNumber(files, (file) => file.sizeBytes),
    type: () =>
      sortByKey(files, (file) => getFileKind(file.mime) + file.mime + '\0' + getItemKey(file)),
  }[order.sortField]();
  return order.sortDescending ? sorted.reverse() : sorted;
}

export function listSortedSubfolders(
  catalog: Catalog,
  folderId: string,
  order: SortOrder,
): Folder[] {
  const folders = catalog.tree.listSubfolders(folderId);
  const sorted = {
    name: () => sortByName(folders),
    date: () => sortByNumber(folders, (folder) => folder.createdAt),
    size: () => sortByNumber(folders, (folder) => catalog.getFolderStats(folder.id).sizeBytes),
    type: () => sortByName(folders),
  }[order.sortField]();
  return order.sortDescending ? sorted.reverse() : sorted;
}

/** The index in `sortedFiles` before which `file` belongs. */
function findInsertIndex(sortedFiles: FileItem[], file: FileItem, order: SortOrder): number {
  let low = 0;
  let high = sortedFiles.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const [first] = sortFiles([file, ...sortedFiles.slice(middle, middle + 1)], order);
    if (first === file) high = middle;
    else low = middle + 1;
  }
  return low;
}

/**
 * Returns a `sortFiles` for a list that changes little between calls. It sorts only the files that
 * are new since the last call, and returns the same array when nothing has changed.
 */
export function createFileSorter(order: SortOrder): (files: readonly FileItem[]) => FileItem[] {
  let sortedFiles: FileItem[] = [];
  return (files) => {
    const newFiles = new Set(files);
    const keptFiles = sortedFiles.filter((file) => newFiles.delete(file));
    if (newFiles.size > MAX_INSERT_COUNT) {
      sortedFiles = sortFiles(files, order);
    } else if (newFiles.size > 0 || keptFiles.length < sortedFiles.length) {
      for (const file of newFiles)
        keptFiles.splice(findInsertIndex(keptFiles, file, order), 0, file);
      sortedFiles = keptFiles;
    }
    return sortedFiles;
  };
}

/** A folder's untrashed subfolders and files, each sorted. */
export function listFolder(
  catalog: Catalog,
  folderId: string,
  order: SortOrder,
): { folders: Folder[]; files: FileItem[] } {
  return {
    folders: listSortedSubfolders(catalog, folderId, order),
    files: sortFiles(catalog.listFiles(folderId), order),
  };
}
