import { Stack, type ErrorBoundaryProps } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppProviders } from '@/components/app/AppProviders';
import { CrashScreen } from '@/components/app/CrashScreen';
import { KeepAwakeDuringWork } from '@/components/app/KeepAwakeDuringWork';
import { StartupGate } from '@/components/app/StartupGate';
import { ToastHost } from '@/components/ui';

void preventAutoHideAsync();

/** A link straight to any screen still has the Library beneath it. */
export const unstable_settings = { anchor: 'index' };

/** From iOS 26, a swipe anywhere goes back by default, which would compete with sliders, handles and paging. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

/** These routes draw their own scrim and panel, with `RouteSheet`. */
const SHEET_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
} as const;

export default function RootLayout() {
  return (
    <AppProviders>
      <StartupGate>
        <Stack screenOptions={SCREEN_OPTIONS}>
          <Stack.Screen name="index" />
          <Stack.Screen name="new-book" options={SHEET_OPTIONS} />
          <Stack.Screen name="books/[bookId]/export" options={SHEET_OPTIONS} />
        </Stack>
        <KeepAwakeDuringWork />
        <ToastHost />
      </StartupGate>
    </AppProviders>
  );
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  return (
    <AppProviders>
      <CrashScreen onRetry={retry} />
    </AppProviders>
  );
}
