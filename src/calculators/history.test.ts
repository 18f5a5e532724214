import { createRange } from '@/helpers/math';

import { limitEntries } from './history';

const createEntry = (calculatorId, createdMs) => ({
  id: `${calculatorId}-${createdMs}`,
  inputs: { calculatorId },
  createdAt: new Date(createdMs).toISOString(),
});

describe('limitEntries', () => {
  const npfEntries = createRange(21).map((index) =>
    createEntry('npf', index + 1),
  );

  it('keeps the newest 20 entries of a calculator, newest first', () => {
    expect(limitEntries(npfEntries)).toEqual(npfEntries.slice(1).reverse());
  });

  it('keeps older entries of other calculators', () => {
    const exposureEntry = createEntry('exposure', 0);

    expect(limitEntries([...npfEntries, exposureEntry])).toContain(
      exposureEntry,
    );
  });
});
