/** The phone's end of the link to a Wear OS watch. */
export interface WatchSyncService {
  /** False on iOS, where the functions must not be called. */
  isSupported: boolean;
  /** False without Play services or a watch set-up; the others then reject. */
  isAvailable: () => Promise<boolean>;
  listConnectedWatchNames: () => Promise<string[]>;
  /** Replaces the payload. A disconnected watch receives it on reconnection. */
  sendPayload: (payloadText: string) => Promise<void>;
}
