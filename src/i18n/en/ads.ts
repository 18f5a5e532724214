export const ads = {
  label: 'Ad',
  accessibilityLabel: 'Ad: {{title}}',
  features: {
    sky: {
      title: 'See it before dark',
      message: 'Point your phone to find the Milky Way.',
    },
    npf: {
      title: 'Keep your stars sharp',
      message: 'Find the longest exposure for your lens.',
    },
    recipes: {
      title: 'Not sure where to start?',
      message: 'Try a recipe for the stars or the moon.',
    },
  },
} as const;
