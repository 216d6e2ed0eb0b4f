import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState, LoadingState, Screen } from '@/components/ui';
import { ServicesProvider, useStartup } from '@/context/services';
import { FONT_ASSETS } from '@/lib/theme/font-assets';

/** Keeps the splash screen up until the fonts and services are ready, then provides the services. */
export function StartupGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const startup = useStartup();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // After a font error, the system's font keeps the app usable.
  const isStarting = startup.status === 'starting' || !(areFontsLoaded || fontError);

  useEffect(() => {
    if (!isStarting) hideSplashScreen();
  }, [isStarting]);

  if (isStarting) {
    return (
      <Screen>
        <LoadingState />
      </Screen>
    );
  }
  if (startup.status === 'failed') {
    return (
      <Screen>
        <ErrorState title={t('common.startFailedTitle')} error={startup.error} onRetry={startup.retry} />
      </Screen>
    );
  }
  return <ServicesProvider services={startup.services}>{children}</ServicesProvider>;
}
