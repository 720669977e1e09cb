import express, { type ErrorRequestHandler, type Request, type Response } from 'express';
import type { DriveAccount } from './drive-account';
import type { TreeNode } from './file-tree';

/** Far below the providers' page sizes, so that ordinary listings need several pages. */
const PAGE_SIZE = 10;

/** Thrown by a route to respond with a provider's error body. A string is sent as plain text. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly body: object | string,
    readonly headers: Record<string, string> = {},
  ) {
    super(`HTTP ${status}`);
  }
}

export const handleApiError: ErrorRequestHandler = (error, request, response, next) => {
  if (request.socket.destroyed) return;
  if (!(error instanceof ApiError)) return next(error);
  const type = typeof error.body === 'string' ? 'text' : 'json';
  response.status(error.status).set(error.headers).type(type).send(error.body);
};

export function parseRawBody(limitBytes: number) {
  return express.raw({ type: () => true, limit: limitBytes });
}

export function getRawBody(request: Request): Buffer {
  return request.body ?? Buffer.alloc(0);
}

export function getQueryParam(request: Request, name: string): string | undefined {
  const value = request.query[name];
  return typeof value === 'string' ? value : undefined;
}

/** Returns null unless the header is `bytes <start>-<last>/<total>` and matches the body. */
export function parseContentRange(request: Request) {
  const match = /^bytes (\d+)-(\d+)\/(\d+)$/.exec(request.get('Content-Range') ?? '');
  if (!match) return null;
  const [start, end, total] = [Number(match[1]), Number(match[2]) + 1, Number(match[3])];
  return end <= total && end - start === getRawBody(request).length ? { start, end, total } : null;
}

export function getPage<Item>(items: Item[], offset: number) {
  const end = offset + PAGE_SIZE;
  return { items: items.slice(offset, end), nextOffset: end < items.length ? end : null };
}

/** Honours `Range`, and responds with 416 to a range that starts past the end. */
export function sendContent(response: Response, { tree }: DriveAccount, node: TreeNode): void {
  if (response.req.range(node.sizeBytes) === -1) {
    const headers = { 'Content-Range': `bytes */${node.sizeBytes}` };
    throw new ApiError(416, 'Requested range not satisfiable', headers);
  }
  response.attachment(node.name).set('Cache-Control', 'no-store');
  response.sendFile(tree.getContentPath(node.id), { dotfiles: 'allow', cacheControl: false });
}
