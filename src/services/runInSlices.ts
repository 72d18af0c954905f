import createLimiter from "p-limit";

import type { Steps } from "@/domain/steps";

import { createYielder } from "./scheduling";

const yieldIfDue = createYielder();
/** Computations run serially, since each concurrent one would add a time slice between two frames. */
const runSerially = createLimiter(1);

/** Runs `steps`, and yields to the event loop once per time slice. */
export function runInSlices<Result>(steps: Steps<Result>): Promise<Result> {
  return runSerially(async () => {
    for (;;) {
      await yieldIfDue();
      const step = steps.next();
      if (step.done) return step.value;
    }
  });
}
