/**
 * A dialog, a toast or a field's error is translated once, when it appears: a user cannot reach the
 * language picker from under it. Variants change the language of a live page, so these functions
 * record each English message and replace its text in those overlays. All of them run in the page.
 */

declare global {
  interface Window {
    messagesByEnglishText: Map<string, { key: string; options: object }>;
    replacedTexts: { node: Text; englishText: string; translation: string }[];
  }
}

/** An init script. It starts recording when the app is ready. */
export function recordMessages(): void {
  window.messagesByEnglishText = new Map();
  window.replacedTexts = [];
  window.addEventListener('tarn-ready', () => {
    const { i18next } = window.tarn;
    i18next.options.postProcess = 'record';
    i18next.use({
      type: 'postProcessor',
      name: 'record',
      process(text, key, options) {
        if (i18next.language === 'en') window.messagesByEnglishText.set(text, { key, options });
        return text;
      },
    });
  });
}

export function translateOverlays(): void {
  const { i18next } = window.tarn;
  for (const overlay of document.querySelectorAll('[role=dialog], [role=status], [role=alert]')) {
    const walker = document.createTreeWalker(overlay, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode as Text;
      const message = window.messagesByEnglishText.get(node.data);
      // A folder can have the same name as a message, such as "Photos".
      const isItemName = node.parentElement.parentElement.ariaLabel === node.data;
      if (!message || isItemName) continue;
      const translation = i18next.t(message.key, { ...message.options, lng: i18next.language });
      window.replacedTexts.push({ node, englishText: node.data, translation });
      node.data = translation;
    }
  }
}

export function restoreOverlays(): void {
  for (const { node, englishText, translation } of window.replacedTexts.splice(0)) {
    if (node.data === translation) node.data = englishText;
  }
}
