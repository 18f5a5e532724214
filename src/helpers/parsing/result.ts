import { i18n } from '@/i18n';
import type { parsing } from '@/i18n/en/parsing';

/** `error` is a translated sentence, ready to show under the field. */
export type ParseResult<T> =
  { ok: true; value: T } | { ok: false; error: string };

type Messages = typeof parsing;

/** The keys of the messages that have no placeholder. */
export type ErrorKey = {
  [Key in keyof Messages]: Messages[Key] extends `${string}{{${string}`
    ? never
    : Key;
}[keyof Messages];

export const acceptValue = <T>(value: T): ParseResult<T> => ({
  ok: true,
  value,
});

export const rejectWithMessage = (error: string): ParseResult<never> => ({
  ok: false,
  error,
});

export const rejectInput = (errorKey: ErrorKey): ParseResult<never> =>
  rejectWithMessage(i18n.t(`parsing.${errorKey}`));
