import { useSyncExternalStore } from 'react';

import type { Observable } from '@/services/observable';

export const useObservable = <Value>({
  subscribe,
  getValue,
}: Observable<Value>): Value => useSyncExternalStore(subscribe, getValue);
