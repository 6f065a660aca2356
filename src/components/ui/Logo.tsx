import { Image } from 'expo-image';

export function Logo({ size }: { size: number }) {
  return (
    <Image
      aria-hidden
      source={require('../../../assets/icon.png')}
      style={{ width: size, height: size, borderRadius: size * 0.23 }}
    />
  );
}
