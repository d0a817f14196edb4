/** An immutable record that `useSyncExternalStore` can subscribe to. */
export class ObservableMap<Value> {
  private entries: Readonly<Record<string, Value>> = {};
  private readonly listeners = new Set<() => void>();

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  readonly getEntries = (): Readonly<Record<string, Value>> => this.entries;

  get(key: string): Value | undefined {
    return this.entries[key];
  }

  set(key: string, value: Value): void {
    this.replaceEntries({ ...this.entries, [key]: value });
  }

  delete(key: string): void {
    if (key in this.entries) {
      this.replaceEntries(omitKey(this.entries, key));
    }
  }

  private replaceEntries(entries: Record<string, Value>): void {
    this.entries = entries;
    this.listeners.forEach(listener => listener());
  }
}

export function omitKey<Value>(
  record: Readonly<Record<string, Value>>,
  omittedKey: string,
): Record<string, Value> {
  return Object.fromEntries(Object.entries(record).filter(([key]) => key !== omittedKey));
}
