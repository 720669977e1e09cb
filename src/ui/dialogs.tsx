import { t } from 'i18next';
import { Fragment, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet } from 'react-native';
import { create } from 'zustand';
import { Button, type ButtonVariant } from './Button';
import { Dialog, type DialogContent } from './Dialog';
import { DialogActions } from './DialogActions';
import { DiscardDialog } from './DiscardDialog';
import { PromptDialog, type PromptOptions } from './PromptDialog';
import { useTheme } from './useTheme';

const useDialogQueue = create<{ dialogs: { id: number; element: ReactNode }[] }>(() => ({
  dialogs: [],
}));
let nextDialogId = 0;

/** Renders the oldest unanswered dialog. */
export function DialogHost() {
  const dialog = useDialogQueue(({ dialogs }) => dialogs[0]);
  const { colors } = useTheme();
  // Always mounted, because it would miss a keyboard that opened before it mounted.
  return (
    <KeyboardAvoidingView
      accessibilityViewIsModal={dialog !== undefined}
      behavior="padding"
      style={[
        StyleSheet.absoluteFill,
        dialog ? { backgroundColor: colors.scrim } : { pointerEvents: 'none' },
      ]}
    >
      {dialog && <Fragment key={dialog.id}>{dialog.element}</Fragment>}
    </KeyboardAvoidingView>
  );
}

/** Drops every dialog unanswered. For use after a crash, which has unmounted their callers. */
export function clearDialogs(): void {
  useDialogQueue.setState({ dialogs: [] });
}

/** Queues a `Dialog` and resolves with the value that it passes to `closeDialog`. */
export function showDialog<T>(
  renderDialog: (closeDialog: (result: T) => void) => ReactNode,
): Promise<T> {
  Keyboard.dismiss();
  return new Promise((resolve) => {
    const id = nextDialogId++;
    const element = renderDialog((result) => {
      useDialogQueue.setState(({ dialogs }) => ({
        dialogs: dialogs.filter((dialog) => dialog.id !== id),
      }));
      resolve(result);
    });
    useDialogQueue.setState(({ dialogs }) => ({ dialogs: [...dialogs, { id, element }] }));
  });
}

interface ChoiceOptions<T> extends DialogContent {
  /** Without a `variant`, the first choice is primary and the others are secondary. */
  choices: readonly { value: T; label: string; variant?: ButtonVariant }[];
  cancelLabel?: string;
}

/** Resolves with the chosen value, or null if cancelled. */
export function showChoiceDialog<const T>({
  choices,
  cancelLabel,
  ...content
}: ChoiceOptions<T>): Promise<T | null> {
  return showDialog<T | null>((closeDialog) => (
    <Dialog {...content} onDismiss={() => closeDialog(null)}>
      <DialogActions cancelLabel={cancelLabel} onCancel={() => closeDialog(null)}>
        {choices.map(({ value, label, variant }, index) => (
          <Button
            key={label}
            label={label}
            variant={variant ?? (index === 0 ? 'primary' : 'secondary')}
            onPress={() => closeDialog(value)}
          />
        ))}
      </DialogActions>
    </Dialog>
  ));
}

interface ConfirmOptions extends DialogContent {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export async function showConfirmDialog({
  confirmLabel,
  isDestructive,
  ...options
}: ConfirmOptions): Promise<boolean> {
  const choice = await showChoiceDialog({
    tone: isDestructive ? 'danger' : 'accent',
    ...options,
    choices: [{ value: true, label: confirmLabel, variant: isDestructive ? 'danger' : 'primary' }],
  });
  return choice ?? false;
}

export async function showMessageDialog(content: DialogContent): Promise<void> {
  await showChoiceDialog({ ...content, choices: [], cancelLabel: t('common.close') });
}

/** Resolves to true if the user agrees to lose their unsaved input. */
export function showDiscardDialog(): Promise<boolean> {
  return showDialog<boolean>((closeDialog) => <DiscardDialog onResult={closeDialog} />);
}

/** Resolves with the text as typed, or null if cancelled. */
export function showPromptDialog(options: PromptOptions): Promise<string | null> {
  return showDialog<string | null>((closeDialog) => (
    <PromptDialog {...options} onResult={closeDialog} />
  ));
}
