import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';

import {
  Button,
  DiscardDialog,
  getLanguageName,
  IconButton,
  LanguagePicker,
  RouteSheet,
  SettingsGroup,
  SettingsRow,
  TextField,
} from '@/components/ui';
import { useServices } from '@/context/services';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useSettings } from '@/hooks/use-library-data';
import { parseTitle, validateTitle } from '@/lib/features/books/title';
import { describeTitleProblem } from '@/lib/i18n/describe-title-problem';
import { formatDate } from '@/lib/i18n/formatters';

export function NewBookSheet() {
  const { t } = useTranslation();
  const { createUuid } = useServices();
  const settings = useSettings().data;
  const titleInput = useRef<TextInput>(null);
  const [defaultTitle] = useState<string>(() =>
    t('scanner.newBook.defaultTitle', { date: formatDate(new Date()) }),
  );
  const [title, setTitle] = useState(defaultTitle);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [chosenLanguage, setChosenLanguage] = useState<string | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const language = chosenLanguage ?? settings?.ocrLanguage;
  const titleProblem = validateTitle(title);
  // An empty field is not an error while the user is replacing the default title.
  const showsProblem = hasSubmitted || titleProblem === 'tooLong';
  const { bypassGuard, dialogProps } = useLeaveGuard(title !== defaultTitle && title !== '');

  function startScanning() {
    setHasSubmitted(true);
    if (titleProblem) return;
    Keyboard.dismiss();
    bypassGuard();
    router.replace({
      pathname: '/books/[bookId]/scanner',
      params: { bookId: createUuid(), title: parseTitle(title), language },
    });
  }

  function clearTitle() {
    setTitle('');
    titleInput.current?.focus();
  }

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  return (
    <RouteSheet
      title={t('scanner.newBook.heading')}
      subtitle={t('scanner.newBook.subtitle')}
      footer={
        <Button
          isStretched
          icon="camera-outline"
          label={t('scanner.newBook.start')}
          disabled={!language}
          onPress={startScanning}
        />
      }
    >
      <TextField
        ref={titleInput}
        label={t('scanner.newBook.title')}
        value={title}
        onChangeText={setTitle}
        error={showsProblem ? describeTitleProblem(title) : undefined}
        autoCapitalize="words"
        returnKeyType="done"
        selectTextOnFocus
        trailing={
          title !== '' && (
            <IconButton
              icon="close-circle"
              iconSize={18}
              color="textSecondary"
              label={t('scanner.newBook.clearTitle')}
              onPress={clearTitle}
            />
          )
        }
      />
      <SettingsGroup>
        <SettingsRow
          icon="translate"
          label={t('common.language')}
          value={language && getLanguageName(language)}
          onPress={openPicker}
        />
      </SettingsGroup>
      {language && (
        <LanguagePicker
          isOpen={isPickerOpen}
          onClose={() => setIsPickerOpen(false)}
          subtitle={t('scanner.newBook.languageSubtitle')}
          value={language}
          onChange={setChosenLanguage}
        />
      )}
      <DiscardDialog {...dialogProps} />
    </RouteSheet>
  );
}
