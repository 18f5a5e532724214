import { useEffect, useState } from 'react';

/** Half a frame at 60 Hz, so that touch events run between slices. */
const SLICE_DURATION_MS = 8;
/** Rendering after every slice would take longer than the computation. */
const SLICES_PER_RENDER = 10;

const NO_RESULTS: never[] = [];

interface Progress<Input, Result> {
  inputs: readonly Input[];
  computeResult: (input: Input) => Result;
  results: Result[];
}

/**
 * Maps `inputs` through `computeResult` in short time slices, and returns the
 * results so far, in order. Memoise both arguments: a new identity of either
 * discards the results and restarts the computation.
 */
export const useIncrementalResults = <Input, Result>(
  inputs: readonly Input[],
  computeResult: (input: Input) => Result,
): { results: Result[]; isComplete: boolean } => {
  const [progress, setProgress] = useState<Progress<Input, Result>>();

  useEffect(() => {
    if (inputs.length === 0) return;
    const results: Result[] = [];
    let sliceIndex = 0;

    const runSlice = () => {
      const deadlineMs = performance.now() + SLICE_DURATION_MS;
      for (const input of inputs.slice(results.length)) {
        results.push(computeResult(input));
        if (performance.now() >= deadlineMs) break;
      }

      const isComplete = results.length === inputs.length;
      if (isComplete || sliceIndex % SLICES_PER_RENDER === 0) {
        setProgress({ inputs, computeResult, results: [...results] });
      }
      sliceIndex += 1;
      if (!isComplete) timer = setTimeout(runSlice);
    };

    let timer = setTimeout(runSlice);
    return () => clearTimeout(timer);
  }, [inputs, computeResult]);

  const isCurrent =
    progress?.inputs === inputs && progress.computeResult === computeResult;
  const results = isCurrent ? progress.results : NO_RESULTS;
  return { results, isComplete: results.length === inputs.length };
};
