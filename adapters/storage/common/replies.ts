import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';
import { StorageError, type ByteRange } from '../../../src/ports/storage';
import type { HttpResponse } from './http';

// Values stay untrimmed strings: otherwise the name "12e3" would become 12000.
const xmlParser = new XMLParser({
  removeNSPrefix: true,
  htmlEntities: true,
  parseTagValue: false,
  trimValues: false,
});

export function decodeText(response: HttpResponse): string {
  return new TextDecoder().decode(response.body);
}

export function createMalformedReplyError({ status }: HttpResponse): StorageError {
  return new StorageError('unreachable', `The server sent an unexpected reply (HTTP ${status}).`);
}

function tryParse<T>(schema: z.ZodType<T>, deserialize: () => unknown): T | null {
  try {
    return schema.parse(deserialize());
  } catch {
    return null;
  }
}

/** Returns null if the body is malformed or does not match `schema`. Suits error bodies. */
export function tryParseJson<T>(response: HttpResponse, schema: z.ZodType<T>): T | null {
  return tryParse(schema, () => JSON.parse(decodeText(response)));
}

/** As `tryParseJson`. Validation is on, since a truncated document would otherwise parse. */
export function tryParseXmlText<T>(xml: string, schema: z.ZodType<T>): T | null {
  return tryParse(schema, () => xmlParser.parse(xml.trim(), true));
}

export function tryParseXml<T>(response: HttpResponse, schema: z.ZodType<T>): T | null {
  return tryParseXmlText(decodeText(response), schema);
}

/** Throws `unreachable` if the body is malformed or does not match `schema`. */
export function parseJson<T>(response: HttpResponse, schema: z.ZodType<T>): T {
  const reply = tryParseJson(response, schema);
  if (reply === null) throw createMalformedReplyError(response);
  return reply;
}

/** As `parseJson`. */
export function parseXml<T>(response: HttpResponse, schema: z.ZodType<T>): T {
  const reply = tryParseXml(response, schema);
  if (reply === null) throw createMalformedReplyError(response);
  return reply;
}

/** The schema of an element with children. The parser gives a childless element as a string. */
export function defineXmlElement<Shape extends z.ZodRawShape>(shape: Shape) {
  return z.preprocess((value) => (typeof value === 'string' ? {} : value), z.object(shape));
}

/** The schema of a repeatable element. The parser gives an array only for two or more. */
export function defineXmlList<T>(item: z.ZodType<T>) {
  return z.preprocess((value) => [value].flat(), z.array(item)).default([]);
}

/** Epoch milliseconds of an HTTP or ISO 8601 date, or null if it is absent or invalid. */
export function parseTimestamp(text: string | null | undefined): number | null {
  const timestamp = Date.parse(text?.trim() ?? '');
  return Number.isNaN(timestamp) ? null : timestamp;
}

/** True for the statuses that `getRangeBytes` accepts. */
export function isRangeResponse({ status }: HttpResponse): boolean {
  return status === 200 || status === 206 || status === 416;
}

/** The bytes of a request sent with `range`. Throws `unreachable` if they are a different range. */
export function getRangeBytes(response: HttpResponse, range: ByteRange): Uint8Array {
  if (response.status === 416) return new Uint8Array();
  // `sendRequest` has already sliced a whole-object response.
  if (response.status === 200) return response.body;

  const match = /^bytes (\d+)-\d+\/(\d+|\*)$/.exec(response.headers.get('content-range') ?? '');
  const end = range.offset + response.body.length;
  const endsWithObject = response.body.length < range.length && end === Number(match?.[2]);
  const isComplete = response.body.length === range.length || endsWithObject;
  if (Number(match?.[1]) !== range.offset || !isComplete) throw createMalformedReplyError(response);
  return response.body;
}
