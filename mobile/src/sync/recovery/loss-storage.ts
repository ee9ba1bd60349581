import type { KeyValueStorage } from '../ports';
import { keysUnder, readJson, removeUnder } from '../storage-keys';
import type { LostRecord } from './lost-records';

const RECORDS_PER_KEY = 300;

/** What a phone holds that its server has lost. */
export interface Loss {
  cause: 'wentBack' | 'newServer';
  /** The last place in the feed that was lost. */
  until: number;
  noticedAt: number;
  /** What went private in the lost stretch has been made so again. */
  hasHidden?: boolean;
  /** The user has chosen to put them back, so the rest follow as soon as they can. */
  isAccepted?: boolean;
  records: LostRecord[];
}

type Heading = Omit<Loss, 'records'> & { keys: string[] };

export async function readLoss(storage: KeyValueStorage, prefix: string): Promise<Loss | undefined> {
  const heading = await readJson<Heading>(storage, `${prefix}index`);
  if (!heading) return undefined;
  const { keys, ...loss } = heading;
  const parts = await storage.multiGet(keys);
  return { ...loss, records: parts.flatMap(([, text]) => JSON.parse(text ?? '[]') as LostRecord[]) };
}

/** The new parts are whole before the index names them, and only then do the old ones go. */
export async function writeLoss(
  storage: KeyValueStorage,
  prefix: string,
  loss: Loss | undefined,
  version: string,
): Promise<void> {
  if (!loss) return removeUnder(storage, prefix);
  const oldKeys = (await keysUnder(storage, prefix)).filter((key) => key !== `${prefix}index`);
  const { records, ...rest } = loss;
  const parts: [string, string][] = [];
  for (let start = 0; start < records.length; start += RECORDS_PER_KEY) {
    parts.push([`${prefix}${version}-${start}`, JSON.stringify(records.slice(start, start + RECORDS_PER_KEY))]);
  }
  const heading: Heading = { ...rest, keys: parts.map(([key]) => key) };
  await storage.multiSet([...parts, [`${prefix}index`, JSON.stringify(heading)]]);
  if (oldKeys.length > 0) await storage.multiRemove(oldKeys);
}
