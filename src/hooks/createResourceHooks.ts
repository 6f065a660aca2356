import { type InfiniteData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useState } from 'react';

import { hasErrorCode } from '@core/api/client';
import type { ApiPath, EntityName, RequestBody, ResponseBody } from '@core/api/types';

import { api } from '@/lib/api';
import { translate } from '@/lib/i18n';
import { queryClient } from '@/lib/query-client';
import type { TranslationKey } from '@/lib/translator';
import { showToast } from '@/stores/toasts';

import { type Page, useApiMutation } from './useApi';
import { useVersionedUpdate } from './useVersionedUpdate';

type ResourcePath = {
  [P in ApiPath<'post'>]: `${P}/{id}/restore` extends ApiPath<'post'> ? P : never;
}[ApiPath<'post'>];

interface RecordIdentity {
  id: string;
  version: number;
}

interface ResourceOptions {
  entities: EntityName[];
  /** The text of the undo toast. */
  deletedMessage: TranslationKey;
  /** Follows the record's path in an update, a delete and a restore, as '/following' does. */
  writePathSuffix?: string;
}

export function showUndoToast(message: string, undoChange: () => void): void {
  const onPress = () => {
    void impactAsync(ImpactFeedbackStyle.Light);
    undoChange();
  };
  showToast({ message, action: { label: translate('common.undo'), onPress } });
}

/** Returns the delete and restore hooks alone, for a collection that users do not add to. */
export function createDeletionHooks<Item>(
  path: string,
  { entities, deletedMessage, writePathSuffix = '' }: ResourceOptions,
) {
  const getWritePath = (id: string) => `${path}/${encodeURIComponent(id)}${writePathSuffix}`;

  function useRestore() {
    const mutationFn = (id: string) => api.request<Item>('post', `${getWritePath(id)}/restore`);
    return useApiMutation({ mutationFn, entities });
  }

  /** Deletes at once and offers undo. The result is false if the box refused. */
  function useDelete(): (record: { id: string }) => Promise<boolean> {
    const { mutate: restoreRecord } = useRestore();

    async function deleteRecord({ id }: { id: string }): Promise<void> {
      await api.request('delete', getWritePath(id));
      showUndoToast(translate(deletedMessage), () => restoreRecord(id));
    }

    const { mutateAsync } = useApiMutation({ mutationFn: deleteRecord, entities });
    // useApiMutation has already shown the error.
    return (record) =>
      mutateAsync(record).then(
        () => true,
        () => false,
      );
  }

  return { useDelete, useRestore };
}

/** Returns the read, save and delete hooks of a collection with the standard routes. */
export function createResourceHooks<P extends ResourcePath>(path: P, options: ResourceOptions) {
  type Item = Extract<ResponseBody<'post', P>, RecordIdentity>;
  return createHooks<Item, Omit<RequestBody<'post', P>, 'id'>>(path, options);
}

function createHooks<Item extends RecordIdentity, Fields extends object>(
  path: string,
  options: ResourceOptions,
) {
  const { entities, writePathSuffix = '' } = options;
  const getItemPath = (id: string) => `${path}/${encodeURIComponent(id)}`;
  const getWritePath = (id: string) => getItemPath(id) + writePathSuffix;
  const fetchRecord = (id: string) => api.request<Item>('get', getItemPath(id));
  const putRecord = ({ id, version }: RecordIdentity, fields: Fields) =>
    api.request<Item>('put', getWritePath(id), { body: { ...fields, version } });

  function findListedRecord(id: string): Item | undefined {
    return queryClient
      .getQueriesData<Partial<InfiniteData<Page<Item>>>>({ queryKey: [path] })
      .flatMap(([, data]) => data?.pages?.flatMap((page) => page.items) ?? [])
      .filter((item) => item.id === id)
      .sort((first, second) => second.version - first.version)[0];
  }

  async function createRecord(id: string, fields: Fields): Promise<Item> {
    try {
      return await api.request<Item>('post', path, { body: { ...fields, id } });
    } catch (error) {
      if (!hasErrorCode(error, 'id_conflict')) throw error;
      // An earlier attempt was stored but its reply was lost, and the user has edited since.
      return putRecord(await fetchRecord(id), fields);
    }
  }

  /** Starts from the list's copy, so a record opens at once and also offline. */
  function useRecord(id: string): UseQueryResult<Item> {
    return useQuery({
      queryKey: [getItemPath(id)],
      queryFn: () => fetchRecord(id),
      initialData: () => findListedRecord(id),
      gcTime: 0,
      meta: { entities, isPersisted: false },
    });
  }

  /** Updates record, or creates one if it is omitted. Call it once per form. */
  function useSave(record?: RecordIdentity): (fields: Fields) => Promise<Item> {
    const [newId] = useState(randomUUID);
    const runUpdate = useVersionedUpdate(record?.version ?? 0);

    function saveRecord(fields: Fields): Promise<Item> {
      if (!record) return createRecord(newId, fields);
      const { id } = record;
      return runUpdate(
        (version) => putRecord({ id, version }, fields),
        () => fetchRecord(id),
      );
    }

    return useApiMutation({ mutationFn: saveRecord, entities, handlesErrors: true }).mutateAsync;
  }

  return { useRecord, useSave, ...createDeletionHooks<Item>(path, options) };
}
