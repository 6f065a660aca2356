import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/hooks/useTranslation';

// Inter stands in for the phone's system font where it is installed.
const STYLE_SHEET = `
  @font-face { font-family: Roboto; font-weight: 400; src: local('Inter Regular'), local('Inter'); }
  @font-face { font-family: Roboto; font-weight: 500; src: local('Inter Medium'); }
  @font-face { font-family: Roboto; font-weight: 600 700; src: local('Inter SemiBold'); }
  body { background: #2a2f3a; }
  #root { max-width: 480px; margin: 0 auto; overflow: hidden; }
  div:has(> input[role='switch']) > div:nth-child(2) { background: white !important; }
  input, textarea { outline: none; }
`;

/** Gives the app a phone's width and react-native-web its layout direction. */
export function PhoneFrame({ children }: PropsWithChildren) {
  const webProps = { dir: useTranslation().direction };
  return (
    <View {...webProps} style={{ flex: 1 }}>
      <style>{STYLE_SHEET}</style>
      {children}
    </View>
  );
}
