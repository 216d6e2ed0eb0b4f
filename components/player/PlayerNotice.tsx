import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, getLanguageName } from '@/components/ui';
import { useServices } from '@/context/services';
import { usePlayerState } from '@/hooks/use-listening';

/** Shows the most important of the player's notices, if there is one. */
export function PlayerNotice({ language }: { language: string }) {
  const { t } = useTranslation();
  const { player } = useServices();
  const problem = usePlayerState((state) => state.problem);
  const isWaiting = usePlayerState((state) => state.status === 'waiting');
  const hasSaveFailed = usePlayerState((state) => state.hasSaveFailed);
  const skippedPageIndexes = usePlayerState((state) => state.skippedPageIndexes);
  const isFallbackVoice = usePlayerState((state) => state.voiceChoice?.isFallback);
  const [dismissedMessages, setDismissedMessages] = useState<string[]>([]);

  if (problem) {
    return (
      <Banner
        kind={problem === 'audioBusy' ? 'warning' : 'error'}
        message={t(`listen.problems.${problem}`)}
        action={{ label: t('common.tryAgain'), onPress: player.play }}
      />
    );
  }
  if (isWaiting) return <Banner icon="timer-sand" message={t('listen.waitingForPage')} />;

  const [first, last] = [skippedPageIndexes[0] + 1, skippedPageIndexes[skippedPageIndexes.length - 1] + 1];
  const notices = [
    { isDue: hasSaveFailed, kind: 'warning', message: t('listen.saveFailed') },
    {
      isDue: skippedPageIndexes.length > 0,
      kind: 'info',
      message: t('listen.skippedPages', { count: skippedPageIndexes.length, first, last }),
    },
    {
      isDue: isFallbackVoice,
      kind: 'warning',
      message: t('listen.fallbackVoice', { language: getLanguageName(language) }),
    },
  ] as const;
  const notice = notices.find(({ isDue, message }) => isDue && !dismissedMessages.includes(message));
  if (!notice) return null;
  return (
    <Banner
      kind={notice.kind}
      message={notice.message}
      onDismiss={() => setDismissedMessages([...dismissedMessages, notice.message])}
    />
  );
}
