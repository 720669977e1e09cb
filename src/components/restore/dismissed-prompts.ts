import { create } from 'zustand';

/** The keys of the pool prompts that the user has declined since launch. */
export const useDismissedPrompts = create<{ keys: string[] }>(() => ({ keys: [] }));

export function dismissPrompt(key: string): void {
  useDismissedPrompts.setState(({ keys }) => ({ keys: [...keys, key] }));
}

export function reopenPrompt(key: string): void {
  useDismissedPrompts.setState(({ keys }) => ({ keys: keys.filter((other) => other !== key) }));
}
