import { ignoreExpectedError } from '../../common/errors';
import { SpaceReservation } from '../../placement/space-reservation';
import type { Upload } from '../transfer';
import type { JobControl, TransferContext } from '../transfer-context';
import { recordUpload, type RecordedUpload } from './record-upload';
import { storeFile } from './store-file';

/** Runs after the upload is recorded, while its source still exists. May run twice after a crash. */
export type UploadHook = (recorded: RecordedUpload) => Promise<void>;

/** Runs an upload: stores and checks the bytes, and only then records them. */
export async function runUpload(
  context: TransferContext,
  upload: Upload,
  control: JobControl,
  hooks: readonly UploadHook[],
): Promise<Pick<Upload, 'fileId' | 'isUnderReplicated'>> {
  const reservation = new SpaceReservation(context.accounts);
  let recorded: RecordedUpload;
  try {
    recorded = recordUpload(
      context,
      upload,
      await storeFile(context, upload, reservation, control),
    );
  } finally {
    reservation.releaseAll();
  }
  await context.catalog.flush();

  await Promise.all(hooks.map((hook) => hook(recorded).catch(ignoreExpectedError(context.ports))));
  const { chunks, requiredCopies } = recorded.version;
  const isUnderReplicated = chunks.some((chunk) => chunk.replicas.length < requiredCopies);
  return { fileId: recorded.file.id, isUnderReplicated };
}
