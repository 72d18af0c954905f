const CHUNK_LENGTH = 8_192;

/** A computation that pauses between short steps, so that its caller can let frames through. */
export type Steps<Result> = Generator<void, Result, void>;

export type StepRunner = <Result>(steps: Steps<Result>) => Result | Promise<Result>;

/** Runs `steps` to completion without pausing. */
export function runSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

export function* mapInSteps<Input, Output>(
  inputs: readonly Input[],
  convert: (input: Input) => Output,
): Steps<Output[]> {
  const outputs: Output[] = [];
  for (const input of inputs) {
    outputs.push(convert(input));
    yield;
  }
  return outputs;
}

/** Feeds `text` to a streaming parser, one chunk per step. */
export function* writeInSteps(
  parser: { write(chunk: string): void; end(): void },
  text: string,
): Steps<void> {
  for (let start = 0; start < text.length; start += CHUNK_LENGTH) {
    parser.write(text.slice(start, start + CHUNK_LENGTH));
    yield;
  }
  parser.end();
}
