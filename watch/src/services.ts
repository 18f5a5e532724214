import type { Observable } from '@/services/observable';

/** The watch's end of the link to the phone. */
export interface PayloadSource {
  /** Resolves to the latest payload text, or null if the phone has sent none. */
  readPayload: () => Promise<string | null>;
  /** Notifies when the payload may have changed. */
  subscribe: Observable<unknown>['subscribe'];
}

/** Everything that the watch app needs from a device. */
export interface WatchServices {
  /** Unix time. It notifies at each new minute and on wake. */
  clock: Observable<number>;
  payloadSource: PayloadSource;
}
