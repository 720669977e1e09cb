import type { FileSystem } from '../../ports/file-system';
import { EngineError } from './errors';

/** Rejects with `deviceFull` unless the device has `requiredBytes` free. */
export async function assertDeviceSpace(files: FileSystem, requiredBytes: number): Promise<void> {
  const missingBytes = requiredBytes - (await files.getFreeBytes());
  if (missingBytes > 0) throw new EngineError('deviceFull', { missingBytes });
}
