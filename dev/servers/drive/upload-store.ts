import { millisecondsInWeek } from 'date-fns/constants';
import fs from 'node:fs';
import { join } from 'node:path';
import { MIB } from '../../../src/utils/bytes';
import { createRandomId, type StagedContent } from './file-tree';

/** Every buffer but the last is a multiple of 4 MiB. */
export type HashContent = (buffers: AsyncIterable<Buffer> | Buffer[]) => Promise<string>;

export interface UploadSession<Metadata> {
  id: string;
  metadata: Metadata;
  receivedBytes: number;
  expiresAt: number;
}

const SESSION_LIFETIME_MS = millisecondsInWeek;

/** One account's upload sessions and staged content, all on disk. */
export class UploadStore {
  constructor(
    private readonly directory: string,
    private readonly hashContent: HashContent,
  ) {
    fs.mkdirSync(directory, { recursive: true });
  }

  createSession<Metadata>(metadata: Metadata): UploadSession<Metadata> {
    const record = { id: createRandomId(), metadata, expiresAt: Date.now() + SESSION_LIFETIME_MS };
    fs.writeFileSync(this.getPath(record.id, 'json'), JSON.stringify(record));
    fs.writeFileSync(this.getPath(record.id, 'data'), '');
    return { ...record, receivedBytes: 0 };
  }

  /** Returns undefined for an unknown or expired `id`. */
  getSession<Metadata>(id: string): UploadSession<Metadata> | undefined {
    if (!/^\w+$/.test(id) || !fs.existsSync(this.getPath(id, 'json'))) return undefined;
    const session: UploadSession<Metadata> = {
      ...JSON.parse(fs.readFileSync(this.getPath(id, 'json'), 'utf8')),
      receivedBytes: fs.statSync(this.getPath(id, 'data'), { throwIfNoEntry: false })?.size ?? 0,
    };
    return session.expiresAt > Date.now() ? session : undefined;
  }

  appendBytes(session: UploadSession<unknown>, bytes: Buffer): void {
    fs.appendFileSync(this.getPath(session.id, 'data'), bytes);
    session.receivedBytes += bytes.length;
  }

  async stageSession(session: UploadSession<unknown>): Promise<StagedContent> {
    const path = this.getPath(session.id, 'data');
    const hash = await this.hashContent(fs.createReadStream(path, { highWaterMark: 4 * MIB }));
    return { path, sizeBytes: session.receivedBytes, hash };
  }

  async stageBytes(bytes: Buffer): Promise<StagedContent> {
    const path = this.getPath(createRandomId(), 'data');
    await fs.promises.writeFile(path, bytes);
    return { path, sizeBytes: bytes.length, hash: await this.hashContent([bytes]) };
  }

  removeSession(id: string): void {
    fs.rmSync(this.getPath(id, 'json'), { force: true });
    fs.rmSync(this.getPath(id, 'data'), { force: true });
  }

  removeAllSessions(): void {
    const recordNames = fs.readdirSync(this.directory).filter((name) => name.endsWith('.json'));
    for (const name of recordNames) this.removeSession(name.replace('.json', ''));
  }

  private getPath(id: string, extension: 'json' | 'data'): string {
    return join(this.directory, `${id}.${extension}`);
  }
}
