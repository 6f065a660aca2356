import { useRef } from 'react';

import { hasErrorCode } from '@core/api/client';

interface Versioned {
  version: number;
}

/**
 * Returns a function that runs an update with the version at which the form opened. A refetch does
 * not advance that version, so another person's change is never replaced unnoticed.
 */
export function useVersionedUpdate(initialVersion: number) {
  const baseVersion = useRef(initialVersion);
  return async function runUpdate<Saved extends Versioned>(
    putChanges: (version: number) => Promise<Saved>,
    fetchCurrent: () => Promise<Versioned>,
  ): Promise<Saved> {
    try {
      const saved = await putChanges(baseVersion.current);
      baseVersion.current = saved.version;
      return saved;
    } catch (error) {
      // The error's text tells the user that saving again replaces the other person's change.
      if (hasErrorCode(error, 'version_conflict')) {
        baseVersion.current = (await fetchCurrent()).version;
      }
      throw error;
    }
  };
}
