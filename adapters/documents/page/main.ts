/** The entry point of the document page, which runs in a web view and not on Hermes. */
import type { PageCommand } from '../protocol';
import { openChannel, reportFailure, sendMessage } from './channel';
import { extractPages } from './extract-pages';
import { openPdf } from './pdf-document';
import { showPdf } from './pdf-viewer';

function showText(text: string): void {
  const element = window.document.createElement('pre');
  element.textContent = text;
  window.document.body.append(element);
}

async function runCommand(command: PageCommand): Promise<void> {
  if (command.type === 'readPdf') {
    const pages = await extractPages(await openPdf(command.sizeBytes), command.maxPageCount);
    sendMessage({ type: 'pagesExtracted', pages });
    return;
  }
  const { style } = window.document.documentElement;
  style.backgroundColor = command.colors.background;
  style.color = command.colors.text;
  if (command.type === 'showText') showText(command.text);
  else await showPdf(await openPdf(command.sizeBytes));
}

openChannel((command) => void runCommand(command).catch(reportFailure));
