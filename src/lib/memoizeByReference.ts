/** Caches `compute` for each immutable `input`, for as long as that object is reachable. */
export function memoizeByReference<Input extends object, Output extends NonNullable<unknown>>(
  compute: (input: Input) => Output,
): (input: Input) => Output {
  const outputs = new WeakMap<Input, Output>();
  return (input) => {
    let output = outputs.get(input);
    if (output === undefined) {
      output = compute(input);
      outputs.set(input, output);
    }
    return output;
  };
}
