import { z } from 'zod';
import { parseJson } from '../../utils/json';
import { TRANSFER_ORIGINS, type Transfer } from './transfer';

const commonShape = {
  id: z.string(),
  sequenceNumber: z.int(),
  fileId: z.string(),
  name: z.string(),
  mime: z.string(),
  bytesDone: z.number(),
  bytesTotal: z.number(),
  state: z.enum(['queued', 'running', 'paused', 'failed']),
  origin: z.enum(TRANSFER_ORIGINS),
};
/** The fields without which a transfer cannot be listed or run. */
const transferSchema = z.discriminatedUnion('direction', [
  z.object({
    ...commonShape,
    direction: z.literal('up'),
    sourceUri: z.string(),
    folderId: z.string(),
  }),
  z.object({
    ...commonShape,
    direction: z.literal('down'),
    sha256: z.string(),
    destination: z.object({ kind: z.string() }),
  }),
]);

function isTransfer(value: unknown): value is Transfer {
  return transferSchema.safeParse(value).success;
}

/** The number of transfers, then one on each line, so that damage to a line spares the others. */
export function serializePage(transfers: Transfer[]): string {
  return [transfers.length, ...transfers.map((transfer) => JSON.stringify(transfer))].join('\n');
}

export function parsePage(text: string): { transfers: Transfer[]; isCorrupt: boolean } {
  const values = text.split('\n').map(parseJson);
  const transfers = values.filter(isTransfer);
  return { transfers, isCorrupt: transfers.length !== values[0] };
}
