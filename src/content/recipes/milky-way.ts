import type { Recipe } from '@/types/recipe';

export const MILKY_WAY_RECIPES: Recipe[] = [
  {
    id: 'dark-sky',
    category: 'milkyWay',
    title: 'Core under a dark sky',
    icon: 'creation',
    iso: 6400,
    aperture: 2.8,
    shutterS: 20,
    focalLengthMm: 14,
    whiteBalanceK: 3900,
    focus:
      'Switch to manual focus, magnify a bright star in live view and turn the ring until the star is smallest. Tape the ring there.',
    notes:
      'Go out inside the visibility window, on a tripod, shooting raw with a 2-second timer.\nThe screen looks far too bright at night. Judge by the histogram: the sky’s hump should sit a quarter to a third of the way from the left.\nIf it sits lower, open the aperture before you lengthen the shutter.',
    termIds: ['galactic-core', 'histogram', 'infinity-focus'],
  },
  {
    id: 'pinpoint-stars',
    category: 'milkyWay',
    title: 'Pinpoint stars',
    icon: 'star-four-points',
    iso: 5000,
    aperture: 1.8,
    shutterS: 10,
    focalLengthMm: 20,
    whiteBalanceK: 3900,
    focus:
      'Focus on a star a third of the way from the centre to a corner, which evens out sharpness across the frame.',
    notes:
      'Ten seconds is inside the NPF limit for this lens on 24 megapixels. Run the NPF calculator for your own camera before a large print.\nInspect the corners. If stars have grown wings, close to f/2.2 and raise the ISO to 8000.\nFocus drifts as the lens cools, so check it every half hour.',
    termIds: ['npf-rule', 'coma', 'pixel-pitch'],
  },
  {
    id: 'kit-lens',
    category: 'milkyWay',
    title: 'Kit lens on a crop sensor',
    icon: 'camera-outline',
    iso: 6400,
    aperture: 3.5,
    shutterS: 15,
    focalLengthMm: 18,
    whiteBalanceK: 3900,
    focus:
      'Zoom fully out first, because zooming shifts the focus. Many kit lenses also lose it when the camera sleeps, so check after every pause.',
    notes:
      'This is for an 18–55 mm lens on APS-C. Stay at 18 mm, where it gathers the most light, and turn stabilisation off on the tripod.\nOne frame will be noisy. Take ten without moving the camera and stack them.\nA bold silhouette makes a better foreground than dark ground that you would have to brighten.',
    termIds: ['500-rule', 'crop-factor', 'stacking'],
  },
  {
    id: 'arch-panorama',
    category: 'milkyWay',
    title: 'Panorama of the arch',
    icon: 'panorama-variant-outline',
    iso: 5000,
    aperture: 2,
    shutterS: 13,
    focalLengthMm: 24,
    whiteBalanceK: 3900,
    focus:
      'Focus once on a star, then leave focus, exposure and white balance untouched to the last frame.',
    notes:
      'Shoot while the arch is low enough to fit above the land: soon after the core rises in the northern hemisphere, and shortly before it sets in the southern.\nLevel the tripod, turn the camera upright and overlap each frame by half, which at 24 mm is a turn of about 25°.\nFinish each row within a few minutes, and add a spare frame at each end for the crop.',
    termIds: ['panorama', 'milky-way-season', 'vignetting'],
  },
  {
    id: 'stacked-sky',
    category: 'milkyWay',
    title: 'Stacked sky for low noise',
    icon: 'layers-triple-outline',
    iso: 12800,
    aperture: 2.8,
    shutterS: 10,
    focalLengthMm: 24,
    whiteBalanceK: 3900,
    focus:
      'Focus on a star and inspect a test frame at full size. A stack cannot repair soft stars.',
    notes:
      'Take 16 frames back to back. Aligned on the stars and averaged, they have a quarter of the noise of one.\nTurn long-exposure noise reduction off, so that the sky moves as little as possible between frames.\nKeep branches out of the sky: stacking software needs a clean edge between land and stars.',
    termIds: ['stacking', 'noise', 'dark-frame'],
  },
  {
    id: 'tracked-sky',
    category: 'milkyWay',
    title: 'Tracked sky',
    icon: 'rotate-orbit',
    iso: 800,
    aperture: 2.8,
    shutterS: 120,
    focalLengthMm: 35,
    whiteBalanceK: 4300,
    focus:
      'Focus on a star with the tracker running. Refocus on the land for the foreground frame.',
    notes:
      'Mount the camera first and align on the pole afterwards, because the weight shifts the tripod.\nInspect the first frame at full size. If the stars are oval, realign, or halve the time and double the ISO.\nThe ground will blur. Switch the tracker off, expose it for 4 minutes or more from the same spot, and blend the two.',
    termIds: ['star-tracker', 'blending', 'celestial-pole'],
  },
  {
    id: 'core-close-up',
    category: 'milkyWay',
    title: 'Core close-up at 50 mm',
    icon: 'magnify-plus-outline',
    iso: 8000,
    aperture: 1.8,
    shutterS: 5,
    focalLengthMm: 50,
    whiteBalanceK: 4000,
    focus:
      'Magnify Antares, the orange star beside the core. Focus is right when the faintest stars around it appear.',
    notes:
      'At 50 mm the dust lanes fill the frame, but stars start to stretch after about 5 seconds. Take 20 to 30 frames and stack them.\nShoot near transit, when the core is highest and you look through the least haze.\nLeave room on the western side of the frame for the core to drift into.',
    termIds: ['galactic-core', 'transit', 'stacking'],
  },
  {
    id: 'near-town',
    category: 'milkyWay',
    title: 'Core near a town',
    icon: 'home-city-outline',
    iso: 1600,
    aperture: 2.8,
    shutterS: 13,
    focalLengthMm: 20,
    whiteBalanceK: 3400,
    focus:
      'Focus on a bright star or a far street light, then switch to manual.',
    notes:
      'Skyglow fills the histogram early, so this is more than two stops darker than a dark-site exposure. Keep the hump left of the middle.\nWhere you stand matters more than any setting: put the town behind you, with sea or empty land under the core.\nStack at least ten frames, because you will need a lot of contrast to bring the band out.',
    termIds: ['light-pollution', 'bortle-scale', 'stacking'],
  },
  {
    id: 'lit-foreground',
    category: 'milkyWay',
    title: 'Core with a lit foreground',
    icon: 'lamp-outline',
    iso: 4000,
    aperture: 2.8,
    shutterS: 20,
    focalLengthMm: 16,
    whiteBalanceK: 4000,
    focus:
      'Focus on a star and keep the subject at least 4 m (13 ft) away, so that it is sharp too.',
    notes:
      'Stand a dimmable LED panel well off to one side, so that the light rakes across the subject. Set it to about 4000 K.\nDim it until you can barely see its effect. Over 20 seconds that is plenty.\nAsk anyone shooting nearby before you switch it on. Some parks forbid artificial light.',
    termIds: ['light-painting', 'hyperfocal-distance', 'foreground'],
  },
  {
    id: 'crescent-lit-land',
    category: 'milkyWay',
    title: 'Core over moonlit land',
    icon: 'image-filter-hdr',
    iso: 3200,
    aperture: 2.8,
    shutterS: 15,
    focalLengthMm: 16,
    whiteBalanceK: 4100,
    focus: 'Focus on a star, then check a distant ridge in a test frame.',
    notes:
      'A low moon that is 10% to 25% lit shapes the land and leaves the core clear enough. Duskarc counts that as interference, so look just outside the visibility window.\nShoot in the half hour before moonset or after moonrise, with the moon to your side.\nLeave the tripod in place and take a moonless frame as well, for a deeper sky.',
    termIds: ['moon-interference', 'crescent-moon', 'illumination'],
  },
];
