import { create } from 'zustand';

import {
  clearStorageProblem,
  reportStorageProblem,
  type StoreName,
} from '../storage-problems.store';
import { readData, writeData } from './storage';
import type { StorageFormat } from './stored-value';

/** Must be pure: one that runs before hydration runs again on the stored data. */
type Mutation<Data> = (data: Data) => Partial<Data>;

interface PersistedState<Data> {
  data: Data;
  /** Nothing is written unless this is `hydrated`. */
  status: 'initial' | 'failed' | 'hydrated';
  pendingMutations: Mutation<Data>[];
  activeRead: Promise<boolean> | null;
}

export interface Hydratable {
  /** Reads the stored value, unless it has been read. Never rejects. */
  hydrate: () => Promise<void>;
  /** True once the first read has succeeded or failed. */
  useIsSettled: () => boolean;
}

const applyMutation = <Data>(data: Data, mutation: Mutation<Data>): Data => ({
  ...data,
  ...mutation(data),
});

/** Creates a store that saves under `duskarc.<storeName>` after each mutation. */
export const createPersistedStore = <Data extends object>(
  storeName: StoreName,
  format: StorageFormat<Data>,
) => {
  const key = `duskarc.${storeName}`;
  const useStore = create<PersistedState<Data>>(() => ({
    data: format.initialData,
    status: 'initial',
    pendingMutations: [],
    activeRead: null,
  }));
  const { getState, setState } = useStore;

  const saveData = async (): Promise<boolean> => {
    try {
      await writeData(key, getState().data, format);
      clearStorageProblem(storeName, 'writeFailed');
      return true;
    } catch {
      reportStorageProblem({ storeName, kind: 'writeFailed', retry: saveData });
      return false;
    }
  };

  /** Resolves to whether it saved pending mutations. */
  const loadData = async (): Promise<boolean> => {
    const result = await readData(key, format).catch(
      () => ({ status: 'readFailed' }) as const,
    );
    if (result.status === 'readFailed' || result.status === 'newerVersion') {
      setState({ status: 'failed', activeRead: null });
      reportStorageProblem({ storeName, kind: result.status, retry: hydrate });
      return false;
    }

    const { pendingMutations } = getState();
    setState({
      data: pendingMutations.reduce(applyMutation, result.data),
      status: 'hydrated',
      pendingMutations: [],
      activeRead: null,
    });
    clearStorageProblem(storeName, 'readFailed');
    if (result.status === 'corrupt') {
      reportStorageProblem({
        storeName,
        kind: 'corrupt',
        retry: rehydrate,
        onDismiss: saveData,
      });
    }
    return pendingMutations.length > 0 && saveData();
  };

  const startOrJoinRead = (): Promise<boolean> => {
    const activeRead = getState().activeRead ?? loadData();
    setState({ activeRead });
    return activeRead;
  };

  const hydrate = async (): Promise<void> => {
    if (getState().status !== 'hydrated') await startOrJoinRead();
  };

  const rehydrate = (): Promise<void> => {
    setState({ status: 'failed' });
    return hydrate();
  };

  return {
    hydrate,
    getData: (): Data => getState().data,
    useData: <Selection>(selector: (data: Data) => Selection): Selection =>
      useStore(({ data }) => selector(data)),
    useIsSettled: (): boolean => useStore(({ status }) => status !== 'initial'),

    /** Changes the data at once, and resolves to whether it was saved. */
    mutateData: async (mutation: Mutation<Data>): Promise<boolean> => {
      const { data, status, pendingMutations } = getState();
      setState({ data: applyMutation(data, mutation) });
      if (status === 'hydrated') return saveData();
      setState({ pendingMutations: [...pendingMutations, mutation] });
      return startOrJoinRead();
    },
  };
};
