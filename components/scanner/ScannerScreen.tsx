import { router } from 'expo-router';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { navigateBack, Screen, showErrorToast, showToast } from '@/components/ui';
import { useServices } from '@/context/services';
import { useCaptureFeedback } from '@/hooks/use-capture-feedback';
import { useIsAppActive } from '@/hooks/use-is-app-active';
import { useSettings } from '@/hooks/use-library-data';
import { createScanSession } from '@/lib/features/scanning/scan-session';
import type { ScanTarget } from '@/lib/features/scanning/scan-target';

import { CameraArea } from './CameraArea';
import { ScanSessionContext } from './scan-session-context';
import { ScannerControls } from './ScannerControls';
import { ScannerHeader } from './ScannerHeader';

interface ScannerScreenProps {
  /** Read once, when the screen opens. */
  target: ScanTarget;
  title: string;
  pageCount: number;
}

export function ScannerScreen({ target, title, pageCount }: ScannerScreenProps) {
  const { t } = useTranslation();
  const services = useServices();
  const [session] = useState(() =>
    createScanSession(services, target, {
      onCaptureError: showErrorToast,
      onAnalysisError(error) {
        console.warn('The frame analysis failed', error);
        showToast(t('scanner.analysisFailed'), 'warning');
      },
    }),
  );
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isAppActive = useIsAppActive();
  const isAutoCaptureOn = useSettings().data?.autoCapture ?? false;
  const retakenPageNumber = useStore(session.store, ({ captures }) =>
    target.kind === 'retake' && captures.length > 0 ? target.page.index + 1 : null,
  );

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useCaptureFeedback(session);

  useEffect(() => session.setAutoCapture(isAutoCaptureOn), [session, isAutoCaptureOn]);

  useEffect(() => {
    if (isAppActive) session.checkStorage().catch(showErrorToast);
  }, [session, isAppActive]);

  useEffect(() => {
    if (retakenPageNumber === null) return;
    showToast(t('scanner.retaken', { number: retakenPageNumber }));
    navigateBack();
  }, [retakenPageNumber, t]);

  async function finishScanning() {
    await session.finish();
    const hasCaptures = session.store.getState().captures.length > 0;
    if (target.kind === 'retake') {
      if (!hasCaptures) navigateBack();
    } else if (hasCaptures || pageCount > 0) {
      router.dismissTo({ pathname: '/books/[bookId]', params: { bookId: target.bookId } });
    } else {
      navigateBack();
    }
  }

  return (
    <ScanSessionContext value={session}>
      <Screen
        header={
          <ScannerHeader
            title={title}
            isTorchOn={isTorchOn}
            onTorchChange={setIsTorchOn}
            onClose={finishScanning}
          />
        }
      >
        <CameraArea isTorchOn={isTorchOn} />
        <ScannerControls pageCount={pageCount} onDone={finishScanning} />
      </Screen>
    </ScanSessionContext>
  );
}
