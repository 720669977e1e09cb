import type { Clock } from '../../ports/device';
import { MAX_FILE_COUNT } from '../common/limits';
import type { Catalog } from './catalog';
import { getFileKind } from './file-kind';
import type { Item } from './items';
import { sortByKey, sortByKeyInSlices, type KeyOrder, type SortKey } from './key-sort';
import type { FileItem, Folder } from './model';

export interface SortOrder {
  sortField: 'name' | 'date' | 'size' | 'type';
  sortDescending: boolean;
}

const NON_ASCII = /[^ -~]/;
/** Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel marks. */
const COMBINING_MARKS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]/g;
const LETTERS_AND_DIGITS = /[ßæœøłđı\u0660-\u0669\u06f0-\u06f9\u0966-\u096f]/g;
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
const ZERO_CODE = 0x30;
const NINE_CODE = 0x39;
/** Arabic, Persian and Devanagari. */
const NON_ASCII_ZERO_CODES = [0x0966, 0x06f0, 0x0660];

function toAsciiDigit(digit: string): string {
  const code = digit.charCodeAt(0);
  return String(code - (NON_ASCII_ZERO_CODES.find((zeroCode) => zeroCode <= code) ?? code));
}

export function isAsciiText(text: string): boolean {
  return !NON_ASCII.test(text);
}

/** Removes the differences of case, accents and digit script, for sorting and searching. */
export function foldText(text: string): string {
  if (isAsciiText(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(LETTERS_AND_DIGITS, (character) => BASE_LETTERS[character] ?? toAsciiDigit(character));
}

/** Puts each number's length before its digits. A regular expression is slower on Hermes. */
function encodeNumbers(text: string): string {
  const { length } = text;
  let encoded = '';
  let start = 0;
  for (let index = 0; index < length; index++) {
    let code = text.charCodeAt(index);
    if (code > NINE_CODE || code < ZERO_CODE) continue;
    encoded += text.slice(start, index);
    while (code === ZERO_CODE) code = text.charCodeAt(++index);
    start = index;
    while (code >= ZERO_CODE && code <= NINE_CODE) code = text.charCodeAt(++index);
    encoded += '0' + String.fromCharCode(1 + index - start);
  }
  return encoded + text.slice(start);
}

const keysByName = new Map<string, string>();

export function getNameKey(name: string): string {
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

/** Breaks every tie. The id gives namesakes a fixed order. */
function isNameBefore(left: Item, right: Item): boolean {
  const leftKey = getNameKey(left.name);
  const rightKey = getNameKey(right.name);
  return leftKey === rightKey ? left.id < right.id : leftKey < rightKey;
}

const FILE_KEY_GETTERS: Record<SortOrder['sortField'], (file: FileItem) => SortKey> = {
  name: (file) => getNameKey(file.name),
  date: (file) => file.modifiedAt,
  size: (file) => file.sizeBytes,
  type: (file) => getFileKind(file.mime) + file.mime + '\0' + getNameKey(file.name),
};

/** The comparison that `sortFiles` makes, for two different files. */
export function isFileBefore(left: FileItem, right: FileItem, order: SortOrder): boolean {
  const getKey = FILE_KEY_GETTERS[order.sortField];
  const leftKey = getKey(left);
  const rightKey = getKey(right);
  const isLower = leftKey === rightKey ? isNameBefore(left, right) : leftKey < rightKey;
  return isLower !== order.sortDescending;
}

function getFileOrder({ sortField, sortDescending }: SortOrder): KeyOrder<FileItem> {
  const getKey = FILE_KEY_GETTERS[sortField];
  return { getKey, isTieBefore: isNameBefore, isDescending: sortDescending };
}

/** Returns a new array. */
export function sortFiles(files: readonly FileItem[], order: SortOrder): FileItem[] {
  return sortByKey(files, getFileOrder(order));
}

/** Like `sortFiles`, but does not block the event loop. */
export function sortFilesInSlices(
  clock: Clock,
  files: readonly FileItem[],
  order: SortOrder,
): Promise<FileItem[]> {
  return sortByKeyInSlices(clock, files, getFileOrder(order));
}

export function listSortedSubfolders(
  catalog: Catalog,
  folderId: string,
  { sortField, sortDescending }: SortOrder,
): Folder[] {
  return sortByKey<Folder>(catalog.tree.listSubfolders(folderId), {
    getKey({ id, name, createdAt }) {
      if (sortField === 'date') return createdAt;
      return sortField === 'size' ? catalog.getFolderStats(id).sizeBytes : getNameKey(name);
    },
    isTieBefore: isNameBefore,
    isDescending: sortDescending,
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
