import { act, render, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppError } from '@/lib/errors';
import { i18n } from '@/lib/i18n';

import { ConfirmDialog } from './ConfirmDialog';
import { PromptSheet } from './PromptSheet';

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

async function renderOpenOverlay(Overlay, props) {
  function Host() {
    const [isOpen, setIsOpen] = useState(true);
    return <Overlay {...props} isOpen={isOpen} onClose={() => setIsOpen(false)} />;
  }
  render(
    <I18nextProvider i18n={i18n}>
      <SafeAreaProvider initialMetrics={METRICS}>
        <Host />
      </SafeAreaProvider>
    </I18nextProvider>,
  );
  await finishAnimations();
}

const finishAnimations = () => act(() => jest.advanceTimersByTimeAsync(1000));
const getModalProps = () => screen.UNSAFE_getAllByType(Modal)[0].props;
const pressButton = (name) => userEvent.press(screen.getByRole('button', { name }));

/** Plays the exit animation, then the event that iOS sends once the native modal is gone. */
async function finishClosing() {
  await finishAnimations();
  act(() => getModalProps().onDismiss());
}

beforeEach(() => jest.useFakeTimers());

describe('ConfirmDialog', () => {
  const texts = { title: 'Delete this book?', message: 'This cannot be undone.', confirmLabel: 'Delete' };

  it('confirms once, and only after its modal is gone', async () => {
    const onConfirm = jest.fn();
    await renderOpenOverlay(ConfirmDialog, { ...texts, onConfirm });

    await pressButton('Delete');
    expect(onConfirm).not.toHaveBeenCalled();
    await finishClosing();

    expect(onConfirm).toHaveBeenCalledTimes(1);
  });

  it('closes without confirming on the system back button', async () => {
    const onConfirm = jest.fn();
    await renderOpenOverlay(ConfirmDialog, { ...texts, onConfirm });

    act(() => getModalProps().onRequestClose());
    await finishClosing();

    expect(screen.queryByText(texts.title)).toBeNull();
    expect(onConfirm).not.toHaveBeenCalled();
  });
});

describe('PromptSheet', () => {
  const props = {
    title: 'Rename book',
    fieldLabel: 'Title',
    submitLabel: 'Save',
    validate: (value) => (value === '' ? 'Enter a title' : undefined),
  };

  it('shows the error of an invalid value and does not submit it', async () => {
    const onSubmit = jest.fn();
    await renderOpenOverlay(PromptSheet, { ...props, onSubmit });

    await pressButton('Save');

    expect(screen.getByText('Enter a title')).toBeOnTheScreen();
    expect(onSubmit).not.toHaveBeenCalled();
  });

  it('asks before the system back button drops typed text', async () => {
    await renderOpenOverlay(PromptSheet, { ...props, onSubmit: jest.fn() });
    await userEvent.type(screen.getByLabelText('Title'), 'Emma');

    act(() => getModalProps().onRequestClose());

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('keeps the typed text when saving fails', async () => {
    const onSubmit = () => Promise.reject(new AppError('storageFull', 'freeByteCount=0'));
    await renderOpenOverlay(PromptSheet, { ...props, onSubmit });

    await userEvent.type(screen.getByLabelText('Title'), 'Emma');
    await pressButton('Save');
    await finishAnimations();

    expect(screen.getByText('Storage full')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Emma');
  });
});
