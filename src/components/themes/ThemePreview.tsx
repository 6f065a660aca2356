import { StyleSheet, View } from 'react-native';

import type { ThemeChoice } from '@core/theme/definitions';
import { buildThemePreviewUrl } from '@core/theme/preview-url';

import { Field } from '@/components/ui/Field';
import { PlayerFrame } from '@/components/videos/PlayerFrame';
import { useIsOnline } from '@/hooks/useConnection';
import { useTranslation } from '@/hooks/useTranslation';
import { getServices } from '@/services';
import { useConnectionStore } from '@/stores/connection';
import { useSessionStore } from '@/stores/session';

import { ThemeMiniature } from './ThemeMiniature';

/** The TV's own page, drawn in draft. The sketch behind it shows while it loads and offline. */
export function ThemePreview({ draft }: { draft: ThemeChoice }) {
  const { t } = useTranslation();
  const { WebFrame } = getServices();
  const baseUrl = useConnectionStore((connection) => connection.baseUrl);
  const token = useSessionStore((session) => session.enrollment?.token);
  const uri = useIsOnline() && baseUrl && token && buildThemePreviewUrl(baseUrl, token, draft);
  return (
    <Field hint={t(uri ? 'themes.previewHint' : 'themes.sketchHint')}>
      <PlayerFrame>
        <ThemeMiniature theme={draft} />
        <View role="img" aria-label={t('themes.preview')} style={styles.page}>
          {uri ? <WebFrame uri={uri} /> : null}
        </View>
      </PlayerFrame>
    </Field>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, pointerEvents: 'none' } });
