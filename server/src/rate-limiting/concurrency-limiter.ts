import pLimit, { type LimitFunction } from "p-limit";

export interface ProcessLimits {
  perInstallation: number;
  perProcess: number;
}

/**
 * Queues tasks past a concurrency limit. A task waits for its installation's limit first, so one
 * installation's backlog never stands in the queue that all installations share.
 */
export class ConcurrencyLimiter {
  private readonly limitProcess: LimitFunction;
  private readonly queues = new Map<string, { limit: LimitFunction; taskCount: number }>();

  constructor(private readonly limits: ProcessLimits) {
    this.limitProcess = pLimit(limits.perProcess);
  }

  async runTask<Result>(installationId: string, task: () => Promise<Result>): Promise<Result> {
    const queue = this.queues.get(installationId) ?? {
      limit: pLimit(this.limits.perInstallation),
      taskCount: 0,
    };
    this.queues.set(installationId, queue);
    queue.taskCount += 1;
    try {
      return await queue.limit(() => this.limitProcess(task));
    } finally {
      queue.taskCount -= 1;
      if (queue.taskCount === 0) this.queues.delete(installationId);
    }
  }
}
