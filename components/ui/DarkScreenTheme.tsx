import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { ThemeProvider } from '@/context/theme';

/** Forces the dark theme on a screen, and a light status bar while that screen has the focus. */
export function DarkScreenTheme({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  return (
    <ThemeProvider scheme="dark">
      {isFocused && <StatusBar style="light" />}
      {children}
    </ThemeProvider>
  );
}
