import { AppState } from 'react-native';

import { MINUTE_MS } from '@/helpers/duration';

import type { Observable } from '../observable';

export const createClock = (): Observable<number> => ({
  getValue: () => Date.now(),
  subscribe: (onChange) => {
    let timer: ReturnType<typeof setTimeout>;
    const scheduleTick = () => {
      timer = setTimeout(handleTick, MINUTE_MS - (Date.now() % MINUTE_MS));
    };
    const handleTick = () => {
      clearTimeout(timer);
      scheduleTick();
      onChange();
    };

    scheduleTick();
    // Timers pause while the app is in the background.
    const subscription = AppState.addEventListener('change', handleTick);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  },
});
