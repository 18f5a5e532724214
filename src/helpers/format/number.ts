import { i18n } from '@/i18n';

/** Rounds to `fractionDigitCount`, with a typographic minus and never "−0". */
export const formatDecimal = (
  value: number,
  fractionDigitCount = 0,
): string => {
  const magnitude = Math.abs(value).toFixed(fractionDigitCount);
  return value < 0 && Number(magnitude) > 0 ? `−${magnitude}` : magnitude;
};

export const formatPercent = (fraction: number): string =>
  i18n.t('format.percent', { value: formatDecimal(fraction * 100) });

/** Joins the facts of one line: "24 mm · f/2.8". Skips empty ones. */
export const joinFacts = (
  ...facts: (string | null | undefined | false)[]
): string => facts.filter(Boolean).join(' · ');
