import type { z } from 'zod';

/** Returns null for an absent or unreadable JSON checkpoint, which restarts the upload. */
export function parseCheckpoint<T>(
  checkpoint: string | null | undefined,
  schema: z.ZodType<T>,
): T | null {
  if (!checkpoint) return null;
  try {
    return schema.parse(JSON.parse(checkpoint));
  } catch {
    return null;
  }
}
