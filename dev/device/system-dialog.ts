import './system-dialog.css';

interface SystemDialog<T> {
  title: string;
  message?: string;
  /** The result for each button, by its label. */
  choices: Record<string, T>;
}

function createElement<Tag extends keyof HTMLElementTagNameMap>(tag: Tag, textContent = '') {
  return Object.assign(document.createElement(tag), { textContent });
}

/** Shows a prompt of the fake operating system above the app. Resolves to null on Escape. */
export function showSystemDialog<T>({ title, message, choices }: SystemDialog<T>) {
  const dialog = Object.assign(createElement('dialog'), {
    className: 'system-dialog',
    ariaLabel: title,
    dir: 'ltr',
  });
  const buttons = Object.keys(choices).map((label) =>
    Object.assign(createElement('button', label), { onclick: () => dialog.close(label) }),
  );
  dialog.append(createElement('h2', title), createElement('p', message), ...buttons);
  document.body.append(dialog);
  dialog.showModal();
  return new Promise<T | null>((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(choices[dialog.returnValue] ?? null);
    };
  });
}
