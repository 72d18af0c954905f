import type { ProcessLimits } from "./concurrency-limiter.js";

/** Counts an amount that is held in this process's memory, and refuses it past a limit. */
export class MemoryQuota {
  private totalAmount = 0;
  private readonly amounts = new Map<string, number>();

  constructor(private readonly limits: ProcessLimits) {}

  /** Holds `amount` until `task` settles. Returns false, without running it, past a limit. */
  async runIfWithinLimits(
    installationId: string,
    amount: number,
    task: () => Promise<void>,
  ): Promise<boolean> {
    const isExceeded =
      (this.amounts.get(installationId) ?? 0) + amount > this.limits.perInstallation ||
      this.totalAmount + amount > this.limits.perProcess;
    if (isExceeded) return false;
    this.addAmount(installationId, amount);
    try {
      await task();
      return true;
    } finally {
      this.addAmount(installationId, -amount);
    }
  }

  private addAmount(installationId: string, difference: number): void {
    const amount = (this.amounts.get(installationId) ?? 0) + difference;
    if (amount === 0) this.amounts.delete(installationId);
    else this.amounts.set(installationId, amount);
    this.totalAmount += difference;
  }
}
