import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';
import { useTheme } from '@/context/theme';

interface PlayButtonProps {
  isPlaying: boolean;
  size: number;
  onPlay: () => void;
  onPause: () => void;
}

export function PlayButton({ isPlaying, size, onPlay, onPause }: PlayButtonProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <IconButton
      icon={isPlaying ? 'pause' : 'play'}
      iconSize={size * 0.55}
      color="onFill"
      label={t(isPlaying ? 'listen.pause' : 'listen.play')}
      onPress={() => (isPlaying ? onPause() : onPlay())}
      style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: colors.listeningFill }}
    />
  );
}
