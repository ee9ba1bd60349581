/** Values grouped by key. A key with no values takes no room. */
export class SetMap<Value> {
  private readonly groups = new Map<string, Set<Value>>();

  get(key: string): Value[] {
    return [...(this.groups.get(key) ?? [])];
  }

  keys(): string[] {
    return [...this.groups.keys()];
  }

  values(): Value[] {
    return [...this.groups.values()].flatMap((group) => [...group]);
  }

  add(key: string, value: Value): void {
    const group = this.groups.get(key) ?? new Set<Value>();
    group.add(value);
    this.groups.set(key, group);
  }

  delete(key: string, value: Value): void {
    const group = this.groups.get(key);
    if (!group) return;
    group.delete(value);
    if (group.size === 0) this.groups.delete(key);
  }
}
