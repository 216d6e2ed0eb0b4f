import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { describeError } from '@/lib/i18n/describe-error';

import { Button } from './Button';
import { DiscardDialog } from './DiscardDialog';
import { Overlay } from './Overlay';
import { SheetPanel } from './SheetPanel';
import { TextField } from './TextField';

interface PromptSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  fieldLabel: string;
  hint?: string;
  initialValue?: string;
  inputMode?: TextInputProps['inputMode'];
  submitLabel: string;
  /** Returns the error to show beside the field, or undefined for a valid `value`. */
  validate: (value: string) => string | undefined;
  /** The sheet closes when it resolves. After a rejection it shows the error and keeps the typed text. */
  onSubmit: (value: string) => Promise<unknown> | void;
}

/** Asks for one line of text. */
export function PromptSheet(props: PromptSheetProps) {
  const [isEdited, setIsEdited] = useState(false);
  const [isDiscardDialogOpen, setIsDiscardDialogOpen] = useState(false);
  if (isEdited && !props.isOpen) setIsEdited(false);

  const requestClose = () => (isEdited ? setIsDiscardDialogOpen(true) : props.onClose());

  return (
    <Overlay isOpen={props.isOpen} label={props.title} onClose={requestClose}>
      <PromptPanel {...props} onEditedChange={setIsEdited} onRequestClose={requestClose} />
      <DiscardDialog
        isOpen={isDiscardDialogOpen}
        onClose={() => setIsDiscardDialogOpen(false)}
        onConfirm={props.onClose}
      />
    </Overlay>
  );
}

interface PromptPanelProps extends PromptSheetProps {
  onEditedChange: (isEdited: boolean) => void;
  /** The user dismisses the sheet other than by Cancel. */
  onRequestClose: () => void;
}

function PromptPanel({
  fieldLabel,
  hint,
  initialValue = '',
  inputMode,
  submitLabel,
  validate,
  onSubmit,
  onClose,
  onEditedChange,
  onRequestClose,
  ...panelProps
}: PromptPanelProps) {
  const { t } = useTranslation();
  const [value, setValue] = useState(initialValue);
  const [error, setError] = useState<string>();

  async function submitValue() {
    const validationError = validate(value);
    setError(validationError);
    if (validationError) return;
    try {
      await onSubmit(value);
      onClose();
    } catch (submitError) {
      setError(describeError(submitError));
    }
  }

  function changeValue(nextValue: string) {
    setValue(nextValue);
    onEditedChange(nextValue !== initialValue);
    if (error) setError(validate(nextValue));
  }

  return (
    <SheetPanel
      {...panelProps}
      onClose={onRequestClose}
      footer={
        <>
          <Button isStretched variant="bordered" label={t('common.cancel')} onPress={onClose} />
          <Button isStretched label={submitLabel} onPress={submitValue} />
        </>
      }
    >
      <TextField
        autoFocus
        selectTextOnFocus
        label={fieldLabel}
        hint={hint}
        error={error}
        inputMode={inputMode}
        enterKeyHint="done"
        submitBehavior="submit"
        value={value}
        onChangeText={changeValue}
        onSubmitEditing={submitValue}
      />
    </SheetPanel>
  );
}
