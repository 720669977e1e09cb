import type { FileTree, TreeNode } from '../drive/file-tree';
import { createDriveError } from './errors';
import { getMimeType } from './resources';

type Predicate = (node: TreeNode) => boolean;

const TOKEN_PATTERN = /'(?:[^'\\]|\\['\\])*'|!=|\w+|\S/g;

/** Compiles the `q` of files.list: name, mimeType, trashed and parents, with `and` and `or`. */
export function compileQuery(query: string, tree: FileTree): Predicate {
  const tokens: string[] = query.match(TOKEN_PATTERN) ?? [];
  const createSyntaxError = () => createDriveError(400, 'invalid', 'Invalid Value');
  const fieldReaders: Record<string, (node: TreeNode) => string | boolean> = {
    name: (node) => node.name,
    mimeType: getMimeType,
    trashed: (node) => tree.isTrashed(node),
  };

  function acceptToken(expected: string): boolean {
    if (tokens[0] !== expected) return false;
    tokens.shift();
    return true;
  }

  function expectToken(expected: string): void {
    if (!acceptToken(expected)) throw createSyntaxError();
  }

  function parseLiteral(): string | boolean {
    const token = tokens.shift() ?? '';
    if (token === 'true' || token === 'false') return token === 'true';
    if (token.length < 2 || !token.startsWith("'")) throw createSyntaxError();
    return token.slice(1, -1).replace(/\\(.)/g, '$1');
  }

  function parseTerm(): Predicate {
    if (acceptToken('(')) {
      const group = parseDisjunction();
      expectToken(')');
      return group;
    }
    const readField = fieldReaders[tokens[0] ?? ''];
    if (!readField) {
      const parentId = parseLiteral();
      expectToken('in');
      expectToken('parents');
      return (node) => node.parentId === parentId;
    }
    tokens.shift();
    const isNegated = acceptToken('!=');
    if (!isNegated) expectToken('=');
    const value = parseLiteral();
    return (node) => (readField(node) === value) !== isNegated;
  }

  function parseConjunction(): Predicate {
    const terms = [parseTerm()];
    while (acceptToken('and')) terms.push(parseTerm());
    return (node) => terms.every((matches) => matches(node));
  }

  function parseDisjunction(): Predicate {
    const terms = [parseConjunction()];
    while (acceptToken('or')) terms.push(parseConjunction());
    return (node) => terms.some((matches) => matches(node));
  }

  if (tokens.length === 0) return () => true;
  const predicate = parseDisjunction();
  if (tokens.length > 0) throw createSyntaxError();
  return predicate;
}
