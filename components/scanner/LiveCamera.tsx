import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/context/services';
import { useIsAppActive } from '@/hooks/use-is-app-active';
import { useLayoutSize } from '@/hooks/use-layout-size';

import { BookOutline } from './BookOutline';
import { CaptureFlash } from './CaptureFlash';
import { HintPill } from './HintPill';
import { RotatedLayer } from './RotatedLayer';
import { useScanSession, useScanState } from './scan-session-context';
import { SearchBrackets } from './SearchBrackets';

/** The viewfinder and its overlay. Frames are analysed only while it is mounted and the app is active. */
export function LiveCamera({ isTorchOn, onError }: { isTorchOn: boolean; onError(error: Error): void }) {
  const { Viewfinder } = useServices().camera;
  const session = useScanSession();
  const mode = useScanState((state) => state.rules.mode);
  const isAppActive = useIsAppActive();
  const [size, handleLayout] = useLayoutSize();
  const [isReady, setIsReady] = useState(false);
  const handleReady = useCallback(() => setIsReady(true), []);

  useEffect(() => (isReady && isAppActive ? session.start() : undefined), [session, isReady, isAppActive]);

  return (
    <View style={StyleSheet.absoluteFill} onLayout={handleLayout}>
      <Viewfinder mode={mode} isTorchOn={isTorchOn} onReady={handleReady} onError={onError} />
      {size && (
        <>
          <SearchBrackets size={size} />
          <BookOutline size={size} />
          <CaptureFlash />
          <RotatedLayer size={size}>{() => <HintPill />}</RotatedLayer>
        </>
      )}
    </View>
  );
}
