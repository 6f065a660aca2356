import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { FontScaleOverride } from '@/hooks/useFontScale';
import { useTranslation } from '@/hooks/useTranslation';

// Inter stands in for the phone's system font where it is installed, and switches take a phone's size.
const STYLE_SHEET = `
  @font-face { font-family: Roboto; font-weight: 400; src: local('Inter Regular'), local('Inter'); }
  @font-face { font-family: Roboto; font-weight: 500; src: local('Inter Medium'); }
  @font-face { font-family: Roboto; font-weight: 600 700; src: local('Inter SemiBold'); }
  body { background: #2a2f3a; }
  #root { max-width: 480px; margin: 0 auto; overflow: hidden; }
  div:has(> input[role='switch']) {
    width: 52px !important; height: 30px !important;
    > div:nth-child(1) { height: 100%; border-radius: 15px !important; }
    > div:nth-child(2) { width: 30px !important; height: 30px !important; scale: 0.85; background: white !important; }
    &:has(> input:checked) > div:nth-child(2) { margin-inline: -30px 0 !important; }
  }
  input, textarea { outline: none; }
`;

const FONT_SCALE = Number(localStorage.getItem('preview.fontScale') ?? 1);

/** Gives the app a phone's width and font scale, and react-native-web its layout direction. */
export function PhoneFrame({ children }: PropsWithChildren) {
  const webProps = { dir: useTranslation().direction };
  return (
    <View {...webProps} style={{ flex: 1 }}>
      <style>{STYLE_SHEET}</style>
      <FontScaleOverride value={FONT_SCALE}>{children}</FontScaleOverride>
    </View>
  );
}
