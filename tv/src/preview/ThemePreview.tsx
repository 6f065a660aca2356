/** The page as the phone embeds it: the site's own board, drawn in a theme that is not yet saved. */
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useMemo, useSyncExternalStore } from 'react';

import { parseThemeDraft, THEME_DRAFT_PARAMETER } from '@core/theme/preview-url';
import { synchronizeBoxClock } from '@core/time/box-clock';

import { fetchDisplayData, getPageParameter } from '../api/client';
import { BoardProvider } from '../board/BoardProvider';
import { Stage } from '../components/Stage';
import { Slideshow } from '../rotation/Slideshow';

function subscribeToHash(onChange: () => void): () => void {
  addEventListener('hashchange', onChange);
  return () => removeEventListener('hashchange', onChange);
}

export function getThemeDraft(): string | null {
  return getPageParameter(THEME_DRAFT_PARAMETER);
}

function ThemePreview() {
  const draft = useSyncExternalStore(subscribeToHash, getThemeDraft);
  const theme = useMemo(() => (draft ? parseThemeDraft(draft) : undefined), [draft]);
  return (
    <Stage theme={theme}>
      <BoardProvider>
        <Slideshow />
      </BoardProvider>
    </Stage>
  );
}

/** A phone's token opens no display route, so one response fills the cache and no query runs. */
export async function loadThemePreview(): Promise<ReactNode> {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { enabled: false, gcTime: Infinity } },
  });
  const responses = await fetchDisplayData('/theme-preview');
  for (const [name, response] of Object.entries(responses)) {
    queryClient.setQueryData([`/display/${name}`], response);
  }
  synchronizeBoxClock(responses.status.serverTime);
  return (
    <QueryClientProvider client={queryClient}>
      <ThemePreview />
    </QueryClientProvider>
  );
}
