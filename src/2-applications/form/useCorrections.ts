import { useEffect, useState } from 'react';

import type { Schemas } from '../../api/types';

import type { FormSource } from './useFormSource';

export type Flag = Schemas['FlagResponse'];

export interface Corrections {
  flags: Flag[];
  remainingCount: number;
  /** The props of the `FlaggedItem` around a field or a document slot. */
  getItemProps(target: Flag['target'], key: string): { flag: Flag | undefined; isInitialItem: boolean };
}

/** The flags of a returned application. The server decides which of them count as changed. */
export function useCorrections({
  application,
  query: { refetch },
}: Pick<FormSource, 'application' | 'query'>): Corrections {
  const flags = application?.flags ?? [];
  const hasFlags = flags.length > 0;
  const remainingFlags = flags.filter(flag => !flag.changed);
  const [initialFlag] = useState(remainingFlags[0]);
  const documentIds = application?.documents.map(({ id }) => id).join();

  // The response to a save includes the flags; the response to an upload or a removal does not.
  useEffect(() => {
    if (hasFlags) {
      void refetch();
    }
  }, [documentIds, hasFlags, refetch]);

  return {
    flags,
    remainingCount: remainingFlags.length,
    getItemProps: (target, key) => ({
      flag: flags.find(flag => flag.target === target && flag.key === key),
      isInitialItem: initialFlag?.target === target && initialFlag.key === key,
    }),
  };
}
