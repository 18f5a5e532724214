import type { Interval } from '@/astronomy';

export interface CalendarEvent extends Interval {
  title: string;
  location: string;
  notes: string;
}

/** `denied` occurs only on iOS 16, where the dialog needs calendar access. */
export type EventDialogResult = 'opened' | 'denied';

/** Each method rejects if the system cannot open its dialog. */
export interface SharingService {
  shareText: (title: string, text: string) => Promise<void>;
  /** Prefills the system's new-event dialog, where the user saves or cancels. */
  openEventDialog: (event: CalendarEvent) => Promise<EventDialogResult>;
}
