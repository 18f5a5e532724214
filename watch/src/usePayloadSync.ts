import { useEffect, useState } from 'react';

import { SECOND_MS } from '@/helpers/duration';
import { rejectAfterTimeout } from '@/helpers/timeout';
import { decodeWatchPayload } from '@/stores/persistence/watch-payload';

import { setPayload } from './payload.store';
import type { PayloadSource } from './services';

export const READ_TIMEOUT_MS = 10 * SECOND_MS;

export type SyncProblem = 'unreadable' | 'newerVersion';

interface SyncState {
  /** True once the first read has succeeded or failed. */
  isSettled: boolean;
  problem: SyncProblem | null;
}

/** Stores the latest payload if it is valid. */
const receivePayload = async (
  source: PayloadSource,
): Promise<SyncProblem | null> => {
  const text = await rejectAfterTimeout(source.readPayload(), READ_TIMEOUT_MS);
  if (text === null) return null;

  const { status, payload } = decodeWatchPayload(text);
  if (!payload) return status === 'newerVersion' ? status : 'unreadable';
  void setPayload(payload);
  return null;
};

/** Keeps `payloadStore` up to date with `source`. */
export const usePayloadSync = (source: PayloadSource): SyncState => {
  const [state, setState] = useState<SyncState>({
    isSettled: false,
    problem: null,
  });

  useEffect(() => {
    const syncPayload = async () => {
      const problem = await receivePayload(source).catch(
        (): SyncProblem => 'unreadable',
      );
      setState({ isSettled: true, problem });
    };
    void syncPayload();
    return source.subscribe(syncPayload);
  }, [source]);

  return state;
};
