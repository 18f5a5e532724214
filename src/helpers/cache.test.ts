import { createBoundedCache } from './cache';

const createValue = (key) => ({ key });

describe('createBoundedCache', () => {
  it('returns the cached value for a repeated key', () => {
    const getValue = createBoundedCache(2);
    expect(getValue('a', createValue)).toBe(getValue('a', createValue));
  });

  it('evicts the oldest entry beyond maxEntryCount', () => {
    const getValue = createBoundedCache(2);
    const [first, second] = ['a', 'b', 'c'].map((key) =>
      getValue(key, createValue),
    );

    expect(getValue('b', createValue)).toBe(second);
    expect(getValue('a', createValue)).not.toBe(first);
  });
});
