import type { Language, Schemas } from '@core/api/types';
import type { ThemeChoice } from '@core/theme/definitions';

import { api } from '@/lib/api';

import { useApiMutation, useApiQuery } from './useApi';
import { useVersionedUpdate } from './useVersionedUpdate';

export type Theme = Schemas['ThemeResponse'];
export type SlideSetting = Schemas['DisplaySettingsResponse']['slides'][number];

export function useThemes() {
  return useApiQuery('/themes', { entities: ['Theme', 'DisplaySettings'] });
}

export function useTheme(id: string) {
  const { data, error, refetch } = useThemes();
  return { data: data?.items.find((theme) => theme.id === id), error, refetch };
}

/** Saves the choice and puts the theme on the TV. */
export function useApplyTheme(theme: Theme) {
  const { id } = theme;
  const runUpdate = useVersionedUpdate(theme.version);
  const fetchTheme = async () =>
    (await api.get('/themes')).items.find((item) => item.id === id) ?? theme;
  return useApiMutation({
    mutationFn: ({ colours, font, backgroundKey }: ThemeChoice) =>
      runUpdate(
        (version) =>
          api.put('/themes/{id}', {
            path: { id },
            body: { version, colours, font, backgroundKey },
          }),
        fetchTheme,
      ),
    entities: ['Theme', 'DisplaySettings'],
    handlesErrors: true,
  }).mutateAsync;
}

export function useDisplaySettings() {
  return useApiQuery('/display-settings', { entities: ['DisplaySettings', 'Theme'] });
}

export function useIsSlideOff(kind: Schemas['SlideKind'] | undefined): boolean {
  return useDisplaySettings().data?.slides.find((slide) => slide.kind === kind)?.enabled === false;
}

export function useSaveSlideSettings(initialVersion: number) {
  const runUpdate = useVersionedUpdate(initialVersion);
  return useApiMutation({
    mutationFn: (slides: SlideSetting[]) =>
      runUpdate(
        (version) => api.put('/display-settings', { body: { version, slides } }),
        () => api.get('/display-settings'),
      ),
    entities: ['DisplaySettings'],
    handlesErrors: true,
  }).mutateAsync;
}

export function useSetTvLanguage(box: Schemas['BoxResponse']) {
  return useApiMutation({
    mutationFn: (tvLang: Language) => api.put('/box', { body: { ...box, tvLang } }),
    entities: ['Box'],
  });
}
