import Constants from 'expo-constants';

import { getServices } from '@/services';

// YouTube refuses an embed without a Referer, and asks apps to send their application id.
const HEADERS = { Referer: `https://${Constants.expoConfig?.android?.package}` };

export function YouTubePlayer({ youtubeId }: { youtubeId: string }) {
  const { WebFrame } = getServices();
  const uri = `https://www.youtube-nocookie.com/embed/${youtubeId}?playsinline=1&rel=0`;
  return <WebFrame uri={uri} headers={HEADERS} />;
}
