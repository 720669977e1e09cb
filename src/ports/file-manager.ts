export interface FileManagerEntry {
  id: string;
  name: string;
  /** Null for a folder. */
  mime: string | null;
  sizeBytes: number;
  modifiedAt: number;
}

/** Answers the system file manager. A rejection is reported to it as "not found". */
export interface FileManagerHandler {
  getEntry(id: string): Promise<FileManagerEntry>;
  listChildren(folderId: string): Promise<FileManagerEntry[]>;
  /** Resolves to the URI of a verified local copy. */
  fetchFile(fileId: string, signal: AbortSignal): Promise<string>;
}

/** Android's DocumentsProvider. */
export interface FileManagerBridge {
  /** Shows or hides the root. The system remembers the value while the app is not running. */
  setRootVisible(isVisible: boolean): Promise<void>;
  setHandler(handler: FileManagerHandler): void;
  notifyChanged(): void;
}
