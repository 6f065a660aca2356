import { useQuery } from '@tanstack/react-query';

import type { Schemas } from '@core/api/types';
import { SECOND_MS } from '@core/time/site-time';

import { api } from '@/lib/api';
import { uploadFile } from '@/lib/upload';
import { getServices } from '@/services';
import type { LocalFile } from '@/services/media';

import { useApiMutation, usePagedQuery } from './useApi';

export type PrayerImport = Schemas['PrayerImportResponse'];

interface YearFile {
  file: LocalFile;
  year: number;
}

export function usePrayerImports() {
  return usePagedQuery('/prayer/imports', { entities: ['PrayerImport'] });
}

export function useUndoPrayerImport() {
  const undoImport = (id: string) => api.post('/prayer/imports/{id}/undo', { path: { id } });
  return useApiMutation({ mutationFn: undoImport, entities: ['PrayerImport'] });
}

export function usePrayerUpdateStatus() {
  return useQuery({
    queryKey: ['/prayer/update'],
    queryFn: () => api.get('/prayer/update'),
    refetchInterval: ({ state }) => (state.data?.isPending ? SECOND_MS : false),
    meta: { entities: ['PrayerUpdateState', 'PrayerSettings'] },
  });
}

export function useRequestPrayerUpdate() {
  const requestUpdate = () => api.post('/prayer/update');
  return useApiMutation({ mutationFn: requestUpdate, entities: ['PrayerUpdateState'] });
}

export function usePreviewPrayerFile() {
  const previewFile = ({ file, year }: YearFile) =>
    uploadFile('/prayer/imports/preview', file, { fields: { year: String(year) } });
  return useApiMutation({ mutationFn: previewFile, entities: [], handlesErrors: true });
}

export function useImportPrayerFile() {
  const importFile = ({ file, year }: YearFile) =>
    uploadFile('/prayer/imports', file, { fields: { year: String(year) } });
  return useApiMutation({ mutationFn: importFile, entities: ['PrayerImport'] });
}

export function useSharePrayerTemplate() {
  async function shareTemplate(year: number): Promise<void> {
    const content = await api.request<string>('get', '/prayer/template', { query: { year } });
    await getServices().documents.shareCsv(`waktu-solat-${year}.csv`, content);
  }
  return useApiMutation({ mutationFn: shareTemplate, entities: [] });
}
