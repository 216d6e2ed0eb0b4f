import { Image } from 'expo-image';

export function AppMark({ size }: { size: number }) {
  return (
    <Image
      aria-hidden
      source={require('@/assets/images/app-mark.png')}
      style={{ width: size, height: size }}
    />
  );
}
