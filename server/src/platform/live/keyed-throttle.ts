/** Runs each key's first action at once, and the last of its repeats when the interval ends. */
export class KeyedThrottle {
  /** The keys whose interval is running, each with its deferred action if it has one. */
  private readonly deferredActions = new Map<string, (() => void) | null>();

  run(key: string, intervalMs: number, action: () => void): void {
    if (this.deferredActions.has(key)) {
      this.deferredActions.set(key, action);
      return;
    }
    this.deferredActions.set(key, null);
    setTimeout(() => this.endInterval(key, intervalMs), intervalMs).unref();
    action();
  }

  private endInterval(key: string, intervalMs: number): void {
    const action = this.deferredActions.get(key);
    this.deferredActions.delete(key);
    if (action) this.run(key, intervalMs, action);
  }
}
