import { LRUCache } from 'lru-cache';
import type { Changed } from './signals';

interface Limits<Value> {
  /** The most entries kept or, with `sizeOf`, their greatest total size. */
  max: number;
  sizeOf?: (value: Value) => number;
}

/** A bounded cache in which a load that a change overtook is never kept. */
export class KeyedCache<Value extends object> {
  private readonly values: LRUCache<string, Value>;
  private readonly loads = new Map<string, Promise<Value>>();

  constructor({ max, sizeOf }: Limits<Value>) {
    this.values = new LRUCache({
      maxSize: max,
      sizeCalculation: (value) => Math.max(1, sizeOf?.(value) ?? 1),
    });
  }

  /** For hot paths, which skip the promise and the keeping of recency. */
  peek(key: string): Value | undefined {
    return this.values.peek(key);
  }

  async get(key: string, load: () => Promise<Value>): Promise<Value> {
    const known = this.values.get(key) ?? this.loads.get(key);
    if (known) return known;
    const loading = load();
    this.loads.set(key, loading);
    try {
      const value = await loading;
      if (this.loads.get(key) === loading) this.values.set(key, value);
      return value;
    } finally {
      if (this.loads.get(key) === loading) this.loads.delete(key);
    }
  }

  drop(keys: Changed): void {
    if (keys === 'all') {
      this.values.clear();
      this.loads.clear();
      return;
    }
    for (const key of keys) {
      this.values.delete(key);
      this.loads.delete(key);
    }
  }

  /** Drops the entries that match, and every load under way, since it may. */
  dropWhere(isStale: (value: Value) => boolean): void {
    const stale = [...this.loads.keys()];
    this.values.forEach((value, key) => isStale(value) && stale.push(key));
    this.drop(stale);
  }
}
