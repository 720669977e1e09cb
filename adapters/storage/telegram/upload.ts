import { StorageError, type PutRequest } from '../../../src/ports/storage';
import { raceWithAbort } from '../../../src/utils/async';
import { getParentPath } from '../common/paths';
import type { Directories } from './directories';
import { isTelegramError } from './errors';
import type { PartUpload } from './part-upload';

/** Telegram names one lost part for each attempt. More than this many means that all expired. */
const MAX_RESENT_PART_COUNT = 2;

/** Stores the object of `request` as exactly one message, and returns the message's id. */
export async function uploadDocument(
  directories: Directories,
  parts: PartUpload,
  { path, source, signal }: PutRequest,
): Promise<number> {
  const { channel } = directories;

  function sendMessage(): Promise<number | null> {
    const document = { path, file: parts.getFile(), randomId: parts.getRandomId() };
    return channel.sendDocument(document, signal);
  }

  async function findSentMessageIds(): Promise<number[]> {
    const entries = await directories.listEntries(getParentPath(path), signal);
    return entries
      .filter((entry) => entry.path === path && entry.document?.size === source.sizeBytes)
      .map((entry) => entry.messageId);
  }

  async function sendMessageRestoringParts(): Promise<number | null> {
    for (let resentPartCount = 0; ; resentPartCount++) {
      try {
        return await sendMessage();
      } catch (error) {
        if (!isTelegramError(error, 'FILE_PART_X_MISSING')) throw error;
        // An earlier attempt that lost its reply has consumed the parts.
        const [sentMessageId] = resentPartCount === 0 ? await findSentMessageIds() : [];
        if (sentMessageId !== undefined) return sentMessageId;
        if (resentPartCount === MAX_RESENT_PART_COUNT) break;
        await parts.resendPart(error.value);
      }
    }
    await parts.resendAllParts();
    return sendMessage();
  }

  /** For a `random_id` whose message was deleted, or was still being processed. */
  async function sendReplacementMessage(): Promise<number> {
    await parts.replaceRandomId();
    const messageId = await sendMessageRestoringParts();
    if (messageId === null)
      throw new StorageError('unreachable', 'Telegram did not keep the file.');
    const duplicateIds = (await findSentMessageIds()).filter((id) => id !== messageId);
    await channel.deleteMessages(duplicateIds, signal);
    return messageId;
  }

  await raceWithAbort(directories.createDirectory(getParentPath(path)), signal);
  await parts.sendRemainingParts();
  const messageId = (await sendMessageRestoringParts()) ?? (await findSentMessageIds()).at(-1);
  return messageId ?? sendReplacementMessage();
}
