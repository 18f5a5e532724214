import type { Recipe } from '@/types/recipe';

export const MOON_RECIPES: Recipe[] = [
  {
    id: 'full-moon',
    category: 'moon',
    title: 'Full moon, high in the sky',
    icon: 'moon-full',
    iso: 100,
    aperture: 8,
    shutterS: 1 / 250,
    focalLengthMm: 400,
    whiteBalanceK: 5200,
    focus:
      'Autofocus on the moon’s edge with a single point, then switch to manual.',
    notes:
      'Use manual exposure. The meter sees mostly black sky and would burn the moon to a white disc.\nTurn on the highlight warning and keep the bright rays around the crater Tycho from blinking.\nAir turbulence changes by the second. Take a burst with the electronic shutter and keep the sharpest frame.',
    termIds: ['looney-11-rule', 'full-moon', 'clipping'],
  },
  {
    id: 'quarter-moon',
    category: 'moon',
    title: 'Craters at quarter moon',
    icon: 'moon-first-quarter',
    iso: 400,
    aperture: 8,
    shutterS: 1 / 250,
    focalLengthMm: 400,
    whiteBalanceK: 5200,
    focus:
      'Magnify a crater on the line between light and shadow, and focus by hand.',
    notes:
      'Side light makes this the best phase for relief, but the surface is about two stops dimmer than at full moon.\nWait until the moon is at least 30° high, and avoid aiming over roofs, which give off shimmering heat.\nStack the best of 50 frames and the result will take much more sharpening.',
    termIds: ['terminator', 'quarter-moon', 'stacking'],
  },
  {
    id: 'thin-crescent',
    category: 'moon',
    title: 'Thin crescent at dusk',
    icon: 'moon-waxing-crescent',
    iso: 400,
    aperture: 5.6,
    shutterS: 1 / 15,
    focalLengthMm: 200,
    whiteBalanceK: 5200,
    focus:
      'Focus by hand on a tip of the crescent. Autofocus tends to hunt in the plain sky.',
    notes:
      'Look low in the west, 20 to 40 minutes after sunset, two days after new moon. The crescent stands highest on spring evenings.\nExpose for the colour of the sky and let the land go black.\nThe light fades by about a stop every five minutes, so keep lengthening the shutter.',
    termIds: ['crescent-moon', 'blue-hour', 'bracketing'],
  },
  {
    id: 'earthshine',
    category: 'moon',
    title: 'Earthshine',
    icon: 'moon-waning-crescent',
    iso: 800,
    aperture: 4,
    shutterS: 1,
    focalLengthMm: 200,
    whiteBalanceK: 4800,
    focus:
      'Focus on the bright crescent at a short exposure, then lengthen the shutter.',
    notes:
      'Choose a moon that is 5% to 15% lit, in nautical twilight.\nThe sunlit sliver will burn out. To keep its detail, add a frame six stops darker and blend the two.\nThe moon moves its own width in about two minutes. At 200 mm, raise the ISO rather than go past 1 second.',
    termIds: ['earthshine', 'nautical-twilight', 'bracketing'],
  },
  {
    id: 'moonrise-landmark',
    category: 'moon',
    title: 'Moonrise behind a landmark',
    icon: 'lighthouse',
    iso: 400,
    aperture: 8,
    shutterS: 1 / 60,
    focalLengthMm: 400,
    whiteBalanceK: 5500,
    focus:
      'Focus on the landmark. From 1 km (0.6 mi) or more, the moon is sharp as well at f/8.',
    notes:
      'Go on the evening when the moon rises just before sunset, often the day before full. Land and moon then fit in one exposure.\nDistance sets the scale: from 2 km (1.2 mi) the disc looks about 18 m (60 ft) wide beside the landmark.\nThe moon brightens fast as it clears the haze. Check the highlights every few frames, and be ready to step sideways.',
    termIds: ['alignment', 'apparent-size', 'moonrise-and-moonset'],
  },
  {
    id: 'total-lunar-eclipse',
    category: 'moon',
    title: 'Total lunar eclipse',
    icon: 'circle-opacity',
    iso: 1600,
    aperture: 5.6,
    shutterS: 1,
    focalLengthMm: 300,
    whiteBalanceK: 5200,
    focus:
      'Focus while the moon is still bright and switch to manual. Autofocus often fails in totality.',
    notes:
      'These settings are for totality. Begin the partial phase at ISO 100, f/8 and 1/250 s, and open up as the shadow spreads.\nEclipses differ by several stops in darkness. Bracket with the ISO, because more than a second blurs the moon at 300 mm.\nKeep a daylight white balance, or the camera will remove the copper colour.',
    termIds: ['lunar-eclipse', 'totality', 'bracketing'],
  },
  {
    id: 'moonlit-landscape',
    category: 'moon',
    title: 'Landscape by full moonlight',
    icon: 'terrain',
    iso: 800,
    aperture: 4,
    shutterS: 15,
    focalLengthMm: 24,
    whiteBalanceK: 4100,
    focus:
      'Focus about 5 m (16 ft) away, on something lit by your torch. Everything from half that distance is then sharp.',
    notes:
      'Keep the moon to one side and fairly low, as you would the sun, so that shadows give the land shape.\nA full exposure looks like midday. Stay about a stop darker than the meter suggests to keep the feeling of night.\nAdd three stops for a quarter moon. Take one away for snow or pale sand.',
    termIds: ['full-moon', 'hyperfocal-distance', 'white-balance'],
  },
  {
    id: 'moon-halo',
    category: 'moon',
    title: 'Halo around the moon',
    icon: 'circle-double',
    iso: 400,
    aperture: 4,
    shutterS: 6,
    focalLengthMm: 16,
    whiteBalanceK: 4300,
    focus: 'Autofocus on the moon, then switch to manual and recompose.',
    notes:
      'Look for a halo when thin, high cloud drifts over a bright moon.\nThe ring is 44° across. It nearly fills the frame at 24 mm, and 16 mm leaves room for the land.\nThe moon itself will burn out, so hide it behind a branch or a spire. Take filters off, because they add ghost images.',
    termIds: ['field-of-view', 'clipping', 'gibbous-moon'],
  },
];
