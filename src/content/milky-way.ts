// An impression of the Milky Way as soft ellipses, placed at the galactic
// coordinates of its star clouds and dust lanes.

export type MilkyWayTint = 'haze' | 'bulge' | 'starCloud' | 'dust';

/** `tiltDeg` turns the long axis from rising longitude toward galactic north. */
type MilkyWayRow = [
  tint: MilkyWayTint,
  longitudeDeg: number,
  latitudeDeg: number,
  longRadiusDeg: number,
  shortRadiusDeg: number,
  tiltDeg: number,
  opacity: number,
];

/** In drawing order. A frame with too many ellipses omits the last ones. */
export const MILKY_WAY_ROWS: MilkyWayRow[] = [
  // The band
  ['haze', 0, 0, 34, 25, 0, 0.42],
  ['haze', 26, -1, 30, 16, 0, 0.46],
  ['haze', 50, 0, 28, 14, 0, 0.48],
  ['haze', 74, 0, 28, 14, 0, 0.55],
  ['haze', 98, -1, 28, 12, 0, 0.42],
  ['haze', 124, -2, 30, 12, 0, 0.38],
  ['haze', 152, -1, 30, 11, 0, 0.24],
  ['haze', 180, 0, 30, 12, 0, 0.3],
  ['haze', 208, -1, 30, 12, 0, 0.34],
  ['haze', 236, -2, 30, 12, 0, 0.38],
  ['haze', 262, -3, 28, 12, 0, 0.36],
  ['haze', 286, -1, 28, 12, 0, 0.52],
  ['haze', 310, 0, 28, 13, 0, 0.5],
  ['haze', 334, 0, 30, 16, 0, 0.46],
  ['bulge', 0, -0.5, 23, 16, 0, 0.78],
  ['bulge', 23, -1, 22, 8.5, 0, 0.5],
  ['bulge', 336, -1, 24, 8.5, 0, 0.5],

  // Star clouds
  ['starCloud', 1.5, -3.8, 11, 5.2, 4, 0.85], // Large Sagittarius
  ['starCloud', 358, 4.6, 9, 4, -6, 0.45], // Ophiuchus
  ['starCloud', 26.5, -2.6, 6.5, 3.4, -8, 0.58], // Scutum
  ['starCloud', 46, -4, 14, 3.4, 3, 0.24], // Aquila
  ['starCloud', 70, 2.6, 14, 4.4, -3, 0.42], // Cygnus
  ['starCloud', 90, -2, 11, 3.6, 0, 0.26],
  ['starCloud', 289, -0.8, 10, 3.8, 0, 0.58], // Carina
  ['starCloud', 307, -0.5, 11, 3.8, 0, 0.34], // Centaurus
  ['starCloud', 329, -2.6, 8, 3.2, 0, 0.48], // Norma
  ['starCloud', 280.5, -32.9, 5.5, 4, 80, 0.5], // Large Magellanic Cloud
  ['starCloud', 302.8, -44.3, 3.2, 2, 45, 0.42], // Small Magellanic Cloud
  ['starCloud', 121.2, -21.6, 2, 0.8, 52, 0.45], // Andromeda Galaxy

  // The Great Rift, from Cygnus to Centaurus
  ['dust', 93, 3.5, 6, 3, 70, 0.5],
  ['dust', 76, -1.6, 12, 3, 14, 0.6],
  ['dust', 56, 0, 15, 3, -4, 0.6],
  ['dust', 38, 1.4, 13, 3.8, -9, 0.7],
  ['dust', 25, 4.2, 11, 5, -14, 0.78],
  ['dust', 16, 1.6, 8, 2.2, 16, 0.55],
  ['dust', 6.5, 0.4, 7, 2.2, 10, 0.72],
  ['dust', 359.5, 0.3, 6.5, 2.1, -10, 0.8],
  ['dust', 352, 0.9, 7.5, 2.5, 6, 0.72],
  ['dust', 341, 1.6, 9, 2.5, -12, 0.62],
  ['dust', 324, 0.8, 14, 2.2, 12, 0.6],
  ['dust', 301.5, -1, 4.2, 3.3, 20, 0.85], // Coalsack

  // Detail around the core
  ['dust', 1, 4.2, 2.8, 1.6, 20, 0.66], // Pipe Nebula
  ['dust', 358, 6, 4, 1.2, -35, 0.46],
  ['dust', 3.8, 7, 4.6, 2.6, 55, 0.4], // Dark Horse
  ['dust', 356, 13, 7, 1.7, -62, 0.32], // Rho Ophiuchi streamer
  ['dust', 8.5, -2.6, 4.6, 2, -48, 0.3],
  ['dust', 353.5, -2.4, 4.4, 2.1, 52, 0.28],
  ['dust', 20.5, -1, 4.5, 2, -35, 0.28],
  ['starCloud', 12.4, -0.9, 2.4, 1.2, 8, 0.66], // Small Sagittarius
  ['starCloud', 1.8, -3.4, 3.8, 2.2, 15, 0.6],
  ['starCloud', 355.8, -4.5, 2.6, 1.9, 0, 0.42], // Ptolemy Cluster
  ['starCloud', 344, -2.2, 5, 2, -10, 0.3],
  ['bulge', 352.3, 15.8, 4, 3, 60, 0.4], // Antares
];
