import type { Observable } from '@/services/observable';

/** The watch's end of the link to the phone. */
export interface PayloadSource {
  /** Resolves to the latest payload text, or null if the phone has sent none. */
  readPayload: () => Promise<string | null>;
  /** Calls `onChange` when the payload may have changed. Returns the function that unsubscribes. */
  subscribe: (onChange: () => void) => () => void;
}

/** Everything that the watch app needs from a device. */
export interface WatchServices {
  /** Unix time. It notifies at each new minute and on wake. */
  clock: Observable<number>;
  payloadSource: PayloadSource;
}
