import { useEffect, useRef, useState } from 'react';

import type { EntityName, Schemas } from '@core/api/types';
import { KULIAH_ENTITIES } from '@core/schedule/types';

import { api } from '@/lib/api';
import { queryClient } from '@/lib/query-client';
import type { TimetableImport, TimetableRowFields } from '@/lib/timetable';
import { checkFileSize, uploadFile } from '@/lib/upload';
import type { LocalFile } from '@/services/media';

import { useApiMutation, useApiQuery } from './useApi';

const IMPORT_PATH = '/kuliah/imports/{id}';
// Matches and clashes depend on the saved speakers, kitab and sessions.
const ENTITIES: EntityName[] = ['TimetableImport', ...KULIAH_ENTITIES];

function storeImport(timetable: TimetableImport): TimetableImport {
  queryClient.setQueryData([IMPORT_PATH, { path: { id: timetable.id } }], timetable);
  return timetable;
}

export function useTimetableImport(id: string, refetchInterval: number | false = false) {
  return useApiQuery(IMPORT_PATH, { path: { id }, entities: ENTITIES, refetchInterval });
}

export function useUnsavedImports() {
  return useApiQuery('/kuliah/imports', { entities: ['TimetableImport'] });
}

/** Leaving the screen cancels the upload. */
export function useUploadTimetable() {
  const [fraction, setFraction] = useState(0);
  const controller = useRef<AbortController>(null);
  useEffect(() => () => controller.current?.abort(), []);

  async function sendFile(file: LocalFile) {
    checkFileSize(file, 'poster');
    setFraction(0);
    controller.current = new AbortController();
    const { signal } = controller.current;
    return storeImport(
      await uploadFile('/kuliah/imports', file, { signal, onProgress: setFraction }),
    );
  }

  const mutation = useApiMutation({
    mutationFn: sendFile,
    entities: ['TimetableImport'],
    handlesErrors: true,
  });

  function cancelUpload(): void {
    controller.current?.abort();
    mutation.reset();
  }

  return { ...mutation, fraction, cancelUpload };
}

/** Each change to the draft returns the import, validated again. */
function useDraftMutation<Input>(
  request: (input: Input) => Promise<TimetableImport>,
  handlesErrors = false,
) {
  return useApiMutation({
    mutationFn: async (input: Input) => storeImport(await request(input)),
    entities: [],
    handlesErrors,
  });
}

export function useUpdateImport(id: string) {
  return useDraftMutation((body: Schemas['TimetableImportUpdate']) =>
    api.put(IMPORT_PATH, { path: { id }, body }),
  );
}

export function usePutRow(id: string, { handlesErrors = false } = {}) {
  return useDraftMutation(
    ({ rowId, body }: { rowId: string; body: TimetableRowFields }) =>
      api.put('/kuliah/imports/{id}/rows/{rowId}', { path: { id, rowId }, body }),
    handlesErrors,
  );
}

export function useSetRowExclusion(id: string) {
  return useDraftMutation(({ rowId, isExcluded }: { rowId: string; isExcluded: boolean }) =>
    api.put('/kuliah/imports/{id}/rows/{rowId}/exclusion', {
      path: { id, rowId },
      body: { isExcluded },
    }),
  );
}

export function useResolveClashes(id: string) {
  return useDraftMutation((body: Schemas['TimetableClashResolution']) =>
    api.post('/kuliah/imports/{id}/clash-resolutions', { path: { id }, body }),
  );
}

export function useMarkCorners(id: string) {
  return useDraftMutation((body: Schemas['TimetableCorners']) =>
    api.post('/kuliah/imports/{id}/corners', { path: { id }, body }),
  );
}

export function useSaveImport(id: string) {
  return useApiMutation({
    mutationFn: () => api.post('/kuliah/imports/{id}/save', { path: { id } }),
    entities: ENTITIES,
  });
}
