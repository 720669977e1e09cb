import { base64 } from '@scure/base';
import type { FileSystem } from '../../src/ports/file-system';
import type { AppMessage, ExtractedPage, PageColors, PageCommand, PageMessage } from './protocol';

export type MessageHandler = (data: string, reply: (data: string) => void) => void;

/** The props of a view that loads the document page. */
export interface DocumentFrameProps {
  accessibilityLabel?: string;
  onMessage: MessageHandler;
  /** The page did not load, or its process ended. */
  onCrash: () => void;
}

type PageTask =
  | { type: 'showText'; text: string; colors: PageColors }
  | { type: 'showPdf'; uri: string; colors: PageColors }
  | { type: 'readPdf'; uri: string; maxPageCount: number };

interface PageListeners {
  onPageChange?: (pageNumber: number, pageCount: number) => void;
  onPagesExtracted?: (pages: ExtractedPage[]) => void;
  onError: () => void;
}

/** The page never learns the URI, so it can read no other file. */
async function createCommand(files: FileSystem, task: PageTask): Promise<PageCommand> {
  if (task.type === 'showText') return task;
  const { uri, ...command } = task;
  const stat = await files.statFile(uri);
  if (!stat?.sizeBytes) throw new Error('The PDF file is missing or empty');
  return { ...command, sizeBytes: stat.sizeBytes };
}

export function createMessageHandler(
  files: FileSystem,
  task: PageTask,
  listeners: PageListeners,
): MessageHandler {
  async function handleMessage(data: string, send: (message: AppMessage) => void): Promise<void> {
    const message: PageMessage = JSON.parse(data);
    switch (message.type) {
      case 'ready':
        return send(await createCommand(files, task));
      case 'readRange': {
        if (task.type === 'showText') return;
        const { requestId, offset, length } = message;
        const bytes = await files.readBytes(task.uri, { offset, length });
        return send({ type: 'range', requestId, base64: base64.encode(bytes) });
      }
      case 'pageChanged':
        return listeners.onPageChange?.(message.pageNumber, message.pageCount);
      case 'pagesExtracted':
        return listeners.onPagesExtracted?.(message.pages);
      case 'failed':
        return listeners.onError();
    }
  }

  return (data, reply) => {
    handleMessage(data, (message) => reply(JSON.stringify(message))).catch(() =>
      listeners.onError(),
    );
  };
}
