import type { Clock } from '../../ports/device';
import { MAX_FILE_COUNT } from '../common/limits';
import { sortInSlices } from '../common/sliced-sort';
import { createTimeSlicer, mapInSlices } from '../common/time-slicer';
import type { Catalog } from './catalog';
import { getFileKind } from './file-kind';
import type { FileItem, Folder } from './model';

export interface SortOrder {
  sortField: 'name' | 'date' | 'size' | 'type';
  sortDescending: boolean;
}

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

/** Gives every time and size, also a negative one, the same number of digits. */
const NUMBER_KEY_OFFSET = 2 ** 52 + 2 ** 51;
const KEY_RADIX = 32;

function getNumberKey(value: number): string {
  return (value + NUMBER_KEY_OFFSET).toString(KEY_RADIX);
}

/** Ties are ordered by name. */
export function getFileSortKey(file: FileItem, sortField: SortOrder['sortField']): string {
  if (sortField === 'date') return getNumberKey(file.modifiedAt) + getItemKey(file);
  if (sortField === 'size') return getNumberKey(file.sizeBytes) + getItemKey(file);
  if (sortField === 'type') return getFileKind(file.mime) + file.mime + '\0' + getItemKey(file);
  return getItemKey(file);
}

/** Hermes sorts plain strings without calling back, so each key ends in its item's index. */
function appendIndex(key: string, index: number): string {
  return key + '\0' + index.toString(KEY_RADIX);
}

function findItemByKey<T>(items: readonly T[], key: string): T {
  return items[parseInt(key.slice(key.lastIndexOf('\0') + 1), KEY_RADIX)] as T;
}

const KEY_ORDER = {
  sortRun: (keys: string[]) => keys.sort(),
  isBefore: (left: string, right: string) => left < right,
};

function sortByKey<T>(items: readonly T[], order: SortOrder, getKey: (item: T) => string): T[] {
  const keys = items.map((item, index) => appendIndex(getKey(item), index));
  const sorted = keys.sort().map((key) => findItemByKey(items, key));
  return order.sortDescending ? sorted.reverse() : sorted;
}

/** Returns a new array. */
export function sortFiles(files: readonly FileItem[], order: SortOrder): FileItem[] {
  return sortByKey(files, order, (file) => getFileSortKey(file, order.sortField));
}

/** Like `sortFiles`, but does not block the event loop. */
export async function sortFilesInSlices(
  clock: Clock,
  files: readonly FileItem[],
  order: SortOrder,
): Promise<FileItem[]> {
  const yieldIfDue = createTimeSlicer(clock);
  const createKey = (file: FileItem, index: number) =>
    appendIndex(getFileSortKey(file, order.sortField), index);
  const keys = await mapInSlices(files, createKey, yieldIfDue);
  const sortedKeys = await sortInSlices(keys, KEY_ORDER, yieldIfDue);
  const sorted = await mapInSlices(sortedKeys, (key) => findItemByKey(files, key), yieldIfDue);
  return order.sortDescending ? sorted.reverse() : sorted;
}

export function listSortedSubfolders(
  catalog: Catalog,
  folderId: string,
  order: SortOrder,
): Folder[] {
  return sortByKey(catalog.tree.listSubfolders(folderId), order, (folder) => {
    if (order.sortField === 'date') return getNumberKey(folder.createdAt) + getItemKey(folder);
    if (order.sortField !== 'size') return getItemKey(folder);
    return getNumberKey(catalog.getFolderStats(folder.id).sizeBytes) + getItemKey(folder);
  });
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
