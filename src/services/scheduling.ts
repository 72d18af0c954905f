const TIME_SLICE_MILLISECONDS = 24;

export function sleep(milliseconds: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, milliseconds));
}

export function yieldToEventLoop(): Promise<void> {
  return sleep(0);
}

/** Returns a function that yields to the event loop once per time slice, for use in long loops. */
export function createYielder(): () => Promise<void> {
  let sliceStartTime = performance.now();
  return async () => {
    if (performance.now() - sliceStartTime < TIME_SLICE_MILLISECONDS) return;
    await yieldToEventLoop();
    sliceStartTime = performance.now();
  };
}

/** Waits until `task` settles or `milliseconds` elapse. The task itself is never cancelled. */
export async function waitAtMost(task: Promise<unknown>, milliseconds: number): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise((resolve) => {
    timer = setTimeout(resolve, milliseconds);
  });
  try {
    await Promise.race([task, timeout]);
  } finally {
    clearTimeout(timer);
  }
}

/** `runOnce` shares one run of `work` among concurrent calls with the same key. */
export function createDeduplicator<Result>() {
  const tasks = new Map<string, Promise<Result>>();
  function runOnce(key: string, work: () => Promise<Result>): Promise<Result> {
    const task = tasks.get(key) ?? work().finally(() => tasks.delete(key));
    tasks.set(key, task);
    return task;
  }
  return { runOnce };
}
