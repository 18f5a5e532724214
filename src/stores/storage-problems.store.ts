import { create } from 'zustand';

import type { common } from '@/i18n/en/common';

export type StoreName = keyof typeof common.storage.names;

export interface StorageProblem {
  storeName: StoreName;
  kind: 'readFailed' | 'writeFailed' | 'corrupt' | 'newerVersion';
  retry: () => Promise<unknown>;
  onDismiss?: () => Promise<unknown>;
}

interface StorageProblemsState {
  /** At most one per store. */
  problems: StorageProblem[];
}

export const useStorageProblemsStore = create<StorageProblemsState>(() => ({
  problems: [],
}));

const listOtherProblems = (storeName: StoreName) =>
  useStorageProblemsStore
    .getState()
    .problems.filter((problem) => problem.storeName !== storeName);

export const reportStorageProblem = (problem: StorageProblem): void =>
  useStorageProblemsStore.setState({
    problems: [...listOtherProblems(problem.storeName), problem],
  });

export const clearStorageProblem = (
  storeName: StoreName,
  kind: StorageProblem['kind'],
): void => {
  const isReported = useStorageProblemsStore
    .getState()
    .problems.some(
      (problem) => problem.storeName === storeName && problem.kind === kind,
    );
  if (isReported)
    useStorageProblemsStore.setState({
      problems: listOtherProblems(storeName),
    });
};
