import { act, renderHook } from '@testing-library/react-native';

import { useIncrementalResults } from './useIncrementalResults';

const INPUTS = [1, 2, 3, 4, 5];
const ITEM_DURATION_MS = 5;

const runNextSlice = () => act(() => jest.runOnlyPendingTimers());
const runAllSlices = () => act(() => jest.runAllTimers());

/** Each call of `doubleInput` takes `ITEM_DURATION_MS` of simulated time. */
const renderResults = (inputs = INPUTS) => {
  let nowMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => nowMs);
  const doubleInput = jest.fn((input) => {
    nowMs += ITEM_DURATION_MS;
    return input * 2;
  });
  const hook = renderHook(
    (props) => useIncrementalResults(props.inputs, props.computeResult),
    { initialProps: { inputs, computeResult: doubleInput } },
  );
  return { ...hook, doubleInput };
};

describe('useIncrementalResults', () => {
  beforeEach(() => jest.useFakeTimers());

  it('computes nothing during the first render', () => {
    const { doubleInput } = renderResults();

    expect(doubleInput).not.toHaveBeenCalled();
  });

  it('returns the results of the first slice before the rest', () => {
    const { result } = renderResults();

    runNextSlice();

    expect(result.current).toEqual({ results: [2, 4], isComplete: false });
  });

  it('returns every result in order', () => {
    const { result } = renderResults();

    runAllSlices();

    expect(result.current).toEqual({
      results: [2, 4, 6, 8, 10],
      isComplete: true,
    });
  });

  it('is complete at once without inputs', () => {
    const { result } = renderResults([]);

    expect(result.current).toEqual({ results: [], isComplete: true });
  });

  it('discards the results when the inputs change', () => {
    const { result, rerender, doubleInput } = renderResults();
    runAllSlices();

    rerender({ inputs: [10], computeResult: doubleInput });

    expect(result.current).toEqual({ results: [], isComplete: false });
  });

  it('restarts when the function changes', () => {
    const { result, rerender } = renderResults();
    runNextSlice();

    rerender({ inputs: INPUTS, computeResult: (input) => -input });
    runAllSlices();

    expect(result.current.results).toEqual([-1, -2, -3, -4, -5]);
  });

  it('stops on unmount', () => {
    const { unmount, doubleInput } = renderResults();
    runNextSlice();

    unmount();
    runAllSlices();

    expect(doubleInput).toHaveBeenCalledTimes(2);
  });
});
