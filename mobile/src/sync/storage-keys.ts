import type { Identity, KeyValueStorage, SyncPorts } from './ports';

/** The version of the stored format. A release that changes the format must migrate what this one wrote. */
const FORMAT = 'v1';

export function workspacePrefix({ userId, householdId }: Identity): string {
  return `${FORMAT}/${userId}/${householdId}/`;
}

export async function keysUnder(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** The households in which a user has unsent or refused writes on this phone. */
export async function householdsWithQueue(storage: KeyValueStorage, userId: string): Promise<string[]> {
  const paths = (await keysUnder(storage, `${FORMAT}/${userId}/`)).map((key) => key.split('/'));
  return paths.flatMap(([, , householdId, part]) => (householdId && part === 'queue' ? [householdId] : []));
}

export async function removeUnder(storage: KeyValueStorage, prefix: string): Promise<void> {
  const keys = await keysUnder(storage, prefix);
  if (keys.length > 0) await storage.multiRemove(keys);
}

export async function moveUnder(from: KeyValueStorage, to: KeyValueStorage, prefix: string): Promise<void> {
  const keys = await keysUnder(from, prefix);
  if (keys.length === 0) return;
  const pairs = await from.multiGet(keys);
  await removeUnder(to, prefix);
  await to.multiSet(pairs.map(([key, text]) => [key, text ?? '']));
  await from.multiRemove(keys);
}

export async function readJson<Value>(storage: KeyValueStorage, key: string): Promise<Value | undefined> {
  const [pair] = await storage.multiGet([key]);
  return pair?.[1] ? (JSON.parse(pair[1]) as Value) : undefined;
}

export async function removeWorkspace(
  { storage, bulkStorage }: Pick<SyncPorts, 'storage' | 'bulkStorage'>,
  identity: Identity,
): Promise<void> {
  await removeUnder(storage, workspacePrefix(identity));
  if (bulkStorage) await removeUnder(bulkStorage, workspacePrefix(identity));
}
