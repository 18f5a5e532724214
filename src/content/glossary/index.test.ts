import { GLOSSARY_TERMS } from '.';

describe('GLOSSARY_TERMS', () => {
  it('has at least 80 terms', () => {
    expect(GLOSSARY_TERMS.length).toBeGreaterThanOrEqual(80);
  });

  it('gives each name and alias to one term only', () => {
    const names = GLOSSARY_TERMS.flatMap(({ term, aliases = [] }) => [
      term,
      ...aliases,
    ]).map((name) => name.toLowerCase());

    expect(names).toEqual([...new Set(names)]);
  });

  it('has an entry for every related term', () => {
    const termIds = GLOSSARY_TERMS.map(({ id }) => id);
    const relatedIds = GLOSSARY_TERMS.flatMap(({ related }) => related);

    expect(relatedIds.filter((id) => !termIds.includes(id))).toEqual([]);
  });

  it('gives every term a related term', () => {
    expect(
      GLOSSARY_TERMS.filter(({ related }) => related.length === 0),
    ).toEqual([]);
  });

  it('relates no term to itself', () => {
    expect(
      GLOSSARY_TERMS.filter(({ id, related }) => related.includes(id)),
    ).toEqual([]);
  });
});
