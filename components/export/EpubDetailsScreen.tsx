import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import {
  ActionBar,
  Button,
  CardRow,
  DiscardDialog,
  getLanguageName,
  LanguagePicker,
  Screen,
  SettingsGroup,
  SettingsRow,
  TextField,
} from '@/components/ui';
import type { ExportFlow } from '@/hooks/use-export-flow';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useBook, usePages } from '@/hooks/use-library-data';
import { createEpubRequest, type EpubDraft } from '@/lib/features/export/epub-source';
import { groupByReadiness } from '@/lib/features/export/page-readiness';
import type { UnreadyPagePolicy } from '@/lib/features/export/types';
import { describeTitleProblem } from '@/lib/i18n/describe-title-problem';

import { EpubHeader } from './EpubHeader';
import { EpubPreview } from './EpubPreview';
import { JobNotices } from './JobNotices';
import { PreviousJob } from './PreviousJob';
import { SourceArtwork } from './SourceArtwork';
import { UnreadyPagesNotice } from './UnreadyPagesNotice';

interface EpubDetailsScreenProps {
  flow: ExportFlow;
  draft: EpubDraft;
  onChange: (draft: EpubDraft) => void;
  /** Is absent when the route names the book. */
  onChangeSource?: () => void;
}

export function EpubDetailsScreen({ flow, draft, onChange, onChangeSource }: EpubDetailsScreenProps) {
  const { t } = useTranslation();
  const { source } = draft;
  const bookId = source.type === 'book' ? source.bookId : '';
  const { data: book } = useBook(bookId);
  const { data: pages = [] } = usePages(bookId);
  const [policy, setPolicy] = useState<UnreadyPagePolicy>('wait');
  const [isLanguagePickerOpen, setIsLanguagePickerOpen] = useState(false);
  const authorInput = useRef<TextInput>(null);
  const readiness = groupByReadiness(pages);
  const titleError = describeTitleProblem(draft.title);
  const [initialDraft] = useState(draft);
  const { dialogProps } = useLeaveGuard(
    draft.title !== initialDraft.title || draft.author !== initialDraft.author,
  );

  const footer = (
    <ActionBar>
      <Button
        isStretched
        icon="book-arrow-right-outline"
        label={t('export.epub.start')}
        disabled={titleError !== undefined}
        isBusy={flow.isStarting}
        onPress={() => flow.start(createEpubRequest(draft, readiness.pending.length > 0 ? policy : 'omit'))}
      />
    </ActionBar>
  );

  return (
    <Screen isScrollable header={<EpubHeader />} footer={footer}>
      <CardRow
        title={source.type === 'pdf' ? source.fileName : (book?.title ?? '')}
        subtitle={t('common.pageCount', { count: source.type === 'pdf' ? source.pageCount : pages.length })}
        leading={<SourceArtwork book={book} />}
        trailing={
          onChangeSource && (
            <Button isCompact variant="plain" label={t('export.epub.change')} onPress={onChangeSource} />
          )
        }
      />
      <UnreadyPagesNotice bookId={bookId} readiness={readiness} policy={policy} onPolicyChange={setPolicy} />
      <TextField
        label={t('export.epub.titleLabel')}
        value={draft.title}
        onChangeText={(title) => onChange({ ...draft, title })}
        error={titleError}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => authorInput.current?.focus()}
      />
      <TextField
        ref={authorInput}
        label={t('export.epub.author')}
        placeholder={t('export.epub.authorPlaceholder')}
        value={draft.author}
        onChangeText={(author) => onChange({ ...draft, author })}
        autoCapitalize="words"
        returnKeyType="done"
      />
      {source.type === 'pdf' && (
        <SettingsGroup>
          <SettingsRow
            icon="translate"
            label={t('common.language')}
            value={getLanguageName(draft.language)}
            onPress={() => setIsLanguagePickerOpen(true)}
          />
        </SettingsGroup>
      )}
      <EpubPreview title={draft.title} author={draft.author} />
      {onChangeSource ? <JobNotices flow={flow} job={null} /> : <PreviousJob flow={flow} />}
      <LanguagePicker
        isOpen={isLanguagePickerOpen}
        onClose={() => setIsLanguagePickerOpen(false)}
        subtitle={t('export.epub.languageHint')}
        value={draft.language}
        onChange={(language) => onChange({ ...draft, language })}
      />
      <DiscardDialog {...dialogProps} />
    </Screen>
  );
}
