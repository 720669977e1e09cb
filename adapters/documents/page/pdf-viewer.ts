import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { reportFailure, sendMessage } from './channel';
import { readPageText, renderPage } from './pdf-document';

const ZOOM_DEBOUNCE_MS = 200;

/** Keeps a canvas only for the pages within one screen of the viewport, at the current zoom. */
function renderLazily(pdf: PDFDocumentProxy, sections: Element[]): void {
  const nearbySections = new Set<Element>();
  let renderQueue = Promise.resolve();
  let zoomTimer: number | undefined;

  async function renderSection(section: Element): Promise<void> {
    if (!nearbySections.has(section)) return;
    const page = await pdf.getPage(sections.indexOf(section) + 1);
    const zoom = window.visualViewport?.scale ?? 1;
    const widthPx = section.clientWidth * window.devicePixelRatio * zoom;
    const canvas = await renderPage(page, widthPx, 'display');
    // Screen readers read the fallback content of a canvas.
    canvas.textContent = await readPageText(page);
    if (!nearbySections.has(section)) return;
    setAspectRatio(section, page.getViewport({ scale: 1 }));
    section.replaceChildren(canvas);
  }

  function enqueueRender(section: Element): void {
    renderQueue = renderQueue.then(() => renderSection(section)).catch(reportFailure);
  }

  function handleIntersection({ target, isIntersecting }: IntersectionObserverEntry): void {
    if (isIntersecting) {
      nearbySections.add(target);
      enqueueRender(target);
    } else {
      nearbySections.delete(target);
      target.replaceChildren();
    }
  }

  const observer = new IntersectionObserver((entries) => entries.forEach(handleIntersection), {
    root: window.document,
    rootMargin: '100% 0px',
  });
  for (const section of sections) observer.observe(section);

  window.visualViewport?.addEventListener('resize', () => {
    window.clearTimeout(zoomTimer);
    zoomTimer = window.setTimeout(() => nearbySections.forEach(enqueueRender), ZOOM_DEBOUNCE_MS);
  });
}

function setAspectRatio(section: Element, size: { width: number; height: number }): void {
  section.setAttribute('style', `aspect-ratio: ${size.width} / ${size.height}`);
}

function reportPageChanges(sections: Element[]): void {
  let currentPageNumber = 1;
  const sendPageNumber = () =>
    sendMessage({ type: 'pageChanged', pageNumber: currentPageNumber, pageCount: sections.length });

  window.addEventListener('scroll', () => {
    const { clientWidth, clientHeight, scrollHeight } = window.document.documentElement;
    // The sampled point moves from the top edge to the bottom edge, so short pages are reached too.
    const scrollFraction = window.scrollY / Math.max(1, scrollHeight - clientHeight);
    const element = window.document.elementFromPoint(
      clientWidth / 2,
      scrollFraction * (clientHeight - 2),
    );
    const section = element?.closest('section');
    const pageNumber = section ? sections.indexOf(section) + 1 : currentPageNumber;
    if (pageNumber === currentPageNumber) return;
    currentPageNumber = pageNumber;
    sendPageNumber();
  });
  sendPageNumber();
}

export async function showPdf(pdf: PDFDocumentProxy): Promise<void> {
  // Each page has the size of the first one until it is rendered.
  const firstPageSize = (await pdf.getPage(1)).getViewport({ scale: 1 });
  const sections = Array.from({ length: pdf.numPages }, () => {
    const section = window.document.createElement('section');
    setAspectRatio(section, firstPageSize);
    return window.document.body.appendChild(section);
  });
  renderLazily(pdf, sections);
  reportPageChanges(sections);
}
