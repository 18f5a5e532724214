const CHANNEL_OFFSETS = [1, 3, 5];

const readChannel = (hexColor: string, offset: number): number =>
  parseInt(hexColor.slice(offset, offset + 2), 16);

/** Blends two `#rrggbb` colours; `fraction` 0 gives `start` and 1 gives `end`. */
export const mixColors = (
  start: string,
  end: string,
  fraction: number,
): string => {
  const channels = CHANNEL_OFFSETS.map((offset) => {
    const value =
      readChannel(start, offset) * (1 - fraction) +
      readChannel(end, offset) * fraction;
    return Math.round(value).toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
};
