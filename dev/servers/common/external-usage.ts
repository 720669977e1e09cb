import { readFileSync, writeFileSync } from 'node:fs';

/** The space that other apps use in an account. It persists in `filePath`. */
export class ExternalUsage {
  private usedBytes: number;

  constructor(private readonly filePath: string) {
    this.usedBytes = Number(readFileSync(filePath, { encoding: 'utf8', flag: 'a+' }));
  }

  getBytes(): number {
    return this.usedBytes;
  }

  setBytes(usedBytes: number): void {
    this.usedBytes = usedBytes;
    writeFileSync(this.filePath, String(usedBytes));
  }
}
