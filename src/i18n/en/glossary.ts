export const glossary = {
  title: 'Glossary',
  search: 'Search terms',
  related: 'Related terms',
  digitSection: '0–9',
  nameMatches: 'Terms',
  definitionMatches: 'Mentioned in',
  noMatch: {
    title: 'No matching term.',
    message: 'Check the spelling, or try a shorter word.',
    action: 'Show all terms',
  },
} as const;
