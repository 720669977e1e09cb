import { z } from 'zod';
import { yieldToEventLoop } from '../../../src/utils/async';
import type { HttpResponse } from '../common/http';
import {
  createMalformedReplyError,
  decodeText,
  defineXmlElement,
  defineXmlList,
  parseTimestamp,
  tryParseXmlText,
} from '../common/replies';

export interface DavResource {
  /** The decoded href in NFC, without a trailing slash. It may be a path or a full URL. */
  href: string;
  isCollection: boolean;
  sizeBytes: number | null;
  modifiedAt: number | null;
  quotaUsedBytes: number | null;
  quotaAvailableBytes: number | null;
}

/** Parsing is synchronous, so a long listing yields to the event loop between batches. */
const RESOURCES_PER_BATCH = 100;
/** ownCloud Infinite Scale and OpenCloud report 425 while they post-process an upload. */
const FOUND_STATUS_PATTERN = / (200|425)\b/;

const propertiesSchema = defineXmlElement({
  resourcetype: defineXmlElement({ collection: z.unknown().optional() }).optional(),
  getcontentlength: z.string().optional(),
  getlastmodified: z.string().optional(),
  'quota-used-bytes': z.string().optional(),
  'quota-available-bytes': z.string().optional(),
});

const multistatusSchema = z.object({
  multistatus: defineXmlElement({
    response: defineXmlList(
      z.object({
        href: z.string(),
        status: z.string().optional(),
        propstat: defineXmlList(
          z.object({ status: z.string(), prop: propertiesSchema.optional() }),
        ),
      }),
    ),
  }),
});

/** The resources of a PROPFIND reply. Omits those that it reports as 404, as nginx does. */
export async function parseMultistatus(response: HttpResponse): Promise<DavResource[]> {
  const resources: DavResource[] = [];
  for (const [index, xml] of splitIntoBatches(decodeText(response)).entries()) {
    if (index > 0) await yieldToEventLoop();
    const reply = tryParseXmlText(xml, multistatusSchema);
    if (!reply) throw createMalformedReplyError(response);

    for (const { href, status = '', propstat } of reply.multistatus.response) {
      const foundProperties = propstat
        .filter((entry) => FOUND_STATUS_PATTERN.test(entry.status))
        .map((entry) => entry.prop);
      const isAbsent = / 404\b/.test(propstat[0]?.status ?? status);
      if (foundProperties.length > 0) {
        resources.push(buildResource(href, Object.assign({}, ...foundProperties)));
      } else if (!isAbsent) {
        throw createMalformedReplyError(response);
      }
    }
  }
  return resources;
}

/** Gives each batch its own root element. The last keeps the real ending, which shows truncation. */
function splitIntoBatches(xml: string): string[] {
  const rootName = /<((?:[\w.-]+:)?multistatus)\b/.exec(xml)?.[1];
  const separator = '\0';
  let resourceCount = 0;
  return xml
    .replace(/<\/(?:[\w.-]+:)?response>/g, (endTag) =>
      ++resourceCount % RESOURCES_PER_BATCH === 0
        ? `${endTag}</${rootName}>${separator}<${rootName}>`
        : endTag,
    )
    .split(separator);
}

function buildResource(href: string, properties: z.infer<typeof propertiesSchema>): DavResource {
  return {
    href: decodeHref(href.trim()).replace(/\/+$/, '').normalize('NFC'),
    isCollection: properties.resourcetype?.collection !== undefined,
    sizeBytes: parseByteCount(properties.getcontentlength),
    modifiedAt: parseTimestamp(properties.getlastmodified),
    quotaUsedBytes: parseByteCount(properties['quota-used-bytes']),
    quotaAvailableBytes: parseByteCount(properties['quota-available-bytes']),
  };
}

function decodeHref(href: string): string {
  try {
    return decodeURIComponent(href);
  } catch {
    // Some servers do not percent-encode, so a name can hold a bare `%`.
    return href;
  }
}

/** Null for a negative value: Nextcloud reports -1 uncomputed, -2 unknown and -3 unlimited. */
function parseByteCount(text = ''): number | null {
  const value = Number.parseFloat(text);
  return value >= 0 ? value : null;
}
