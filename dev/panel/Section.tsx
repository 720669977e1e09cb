import { createContext, use, useState, type ReactNode } from 'react';
import { actionCompletions } from './usePolledValue';

const ErrorContext = createContext<(message: string | null) => void>(() => undefined);

/** A titled card that also shows the error of the last action inside it. */
export function Section(props: { title: string; hint?: string; children: ReactNode }) {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  return (
    <section aria-label={props.title}>
      <h2>{props.title}</h2>
      {props.hint && <p>{props.hint}</p>}
      {errorMessage && <p role="alert">{errorMessage}</p>}
      <ErrorContext value={setErrorMessage}>{props.children}</ErrorContext>
    </section>
  );
}

export function useSectionAction() {
  const setErrorMessage = use(ErrorContext);
  const [isPending, setIsPending] = useState(false);

  async function runAction(action: () => unknown): Promise<void> {
    setErrorMessage(null);
    setIsPending(true);
    try {
      await action();
    } catch (error) {
      setErrorMessage(String(error));
    }
    setIsPending(false);
    actionCompletions.emit();
  }

  return { isPending, runAction };
}
