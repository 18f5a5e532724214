const MAX_ITERATION_COUNT = 50;

export interface FunctionPoint {
  input: number;
  output: number;
}

/**
 * Returns the input at which `evaluate` is 0, to within `inputTolerance`, by
 * the Pegasus method. The outputs of `start` and `end` must differ in sign.
 */
export const findRoot = (
  evaluate: (input: number) => number,
  start: FunctionPoint,
  end: FunctionPoint,
  inputTolerance: number,
): number => {
  let opposite = start;
  let latest = end;

  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration += 1) {
    const step =
      (latest.output * (opposite.input - latest.input)) /
      (latest.output - opposite.output);
    const input = latest.input + step;
    if (Math.abs(step) <= inputTolerance) return input;

    const output = evaluate(input);
    const hasSignChanged = output * latest.output < 0;
    opposite = hasSignChanged
      ? latest
      : {
          input: opposite.input,
          output: (opposite.output * latest.output) / (latest.output + output),
        };
    latest = { input, output };
  }
  return latest.input;
};
