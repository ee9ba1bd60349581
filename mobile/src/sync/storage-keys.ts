import type { Identity, KeyValueStorage } from './ports';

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
