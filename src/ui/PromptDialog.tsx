import { useState } from 'react';
import { translateError } from '../i18n/errors';
import { Button } from './Button';
import { Dialog, type DialogContent } from './Dialog';
import { DialogActions } from './DialogActions';
import { DiscardDialog } from './DiscardDialog';
import { TextField, type TextFieldProps } from './TextField';

export interface PromptOptions extends DialogContent {
  label: string;
  confirmLabel: string;
  initialValue?: string;
  /** A returned message or a thrown error shows beside the field and keeps the dialog open. */
  validate?: (text: string) => string | null | Promise<string | null>;
  fieldProps?: Partial<TextFieldProps>;
}

export function PromptDialog({
  label,
  confirmLabel,
  initialValue = '',
  validate,
  fieldProps,
  onResult,
  ...content
}: PromptOptions & { onResult: (text: string | null) => void }) {
  const [text, setText] = useState(initialValue);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isPending, setIsPending] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const cancelPrompt = () => onResult(null);

  // The back button also closes the keyboard, so it is easily pressed once too often.
  function dismissPrompt() {
    if (text === initialValue) cancelPrompt();
    else setIsConfirmingDiscard(true);
  }

  function changeText(nextText: string) {
    setText(nextText);
    setErrorMessage(null);
  }

  async function submitText() {
    if (isPending) return;
    setIsPending(true);
    try {
      const message = await validate?.(text);
      if (message) setErrorMessage(message);
      else onResult(text);
    } catch (error) {
      setErrorMessage(translateError(error));
    } finally {
      setIsPending(false);
    }
  }

  if (isConfirmingDiscard) {
    return (
      <DiscardDialog
        onResult={(shouldDiscard) =>
          shouldDiscard ? cancelPrompt() : setIsConfirmingDiscard(false)
        }
      />
    );
  }

  return (
    <Dialog {...content} onDismiss={dismissPrompt}>
      <TextField
        autoFocus
        selectTextOnFocus={text === initialValue}
        enterKeyHint="done"
        submitBehavior="submit"
        {...fieldProps}
        label={label}
        value={text}
        error={errorMessage}
        onChangeText={changeText}
        onSubmitEditing={submitText}
      />
      <DialogActions onCancel={cancelPrompt}>
        <Button label={confirmLabel} isPending={isPending} onPress={submitText} />
      </DialogActions>
    </Dialog>
  );
}
