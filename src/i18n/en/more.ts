export const more = {
  sections: { saved: 'Yours', reference: 'Reference', app: 'App' },
  links: {
    shots: { title: 'Saved shots', subtitle: 'Upcoming and past plans' },
    cameraProfiles: {
      title: 'Camera profiles',
      subtitle: 'Sensor details for the calculators',
    },
    recipes: {
      title: '$t(recipes.title)',
      subtitle: 'Starting settings for night photos',
    },
    glossary: {
      title: '$t(glossary.title)',
      subtitle: 'Sky and camera terms in plain words',
    },
    settings: {
      title: '$t(settings.title)',
      subtitle: 'Red mode, units and time format',
    },
    removeAds: {
      title: 'Remove ads',
      subtitle: 'One payment, no subscription',
    },
    about: {
      title: '$t(about.title)',
      subtitle: 'How it works, privacy and credits',
    },
  },
  adsRemoved: 'Purchased. Thank you!',
} as const;
