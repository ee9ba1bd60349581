import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Identity } from '../sync/ports';
import { keysUnder, workspacePrefix } from '../sync/storage-keys';

// A household that its server no longer knows stays on the phone, under the email of the person whose copy it is.
// The mark is stored with the copy, and so goes when that does.
const MARK = 'kept-for';

export interface KeptCopy extends Identity {
  email: string;
  /** It has been offered to a new household. It still has what was not brought over, in case its server returns. */
  wasOffered?: boolean;
}

export function keepCopy(copy: KeptCopy): Promise<void> {
  return AsyncStorage.setItem(workspacePrefix(copy) + MARK, JSON.stringify(copy));
}

export function unmarkCopy(identity: Identity): Promise<void> {
  return AsyncStorage.removeItem(workspacePrefix(identity) + MARK);
}

export async function copiesKeptFor(email: string): Promise<KeptCopy[]> {
  const keys = (await keysUnder(AsyncStorage, '')).filter((key) => key.endsWith(`/${MARK}`));
  if (keys.length === 0) return [];
  const copies = (await AsyncStorage.multiGet(keys)).map(([, text]) => JSON.parse(text ?? '{}') as KeptCopy);
  return copies.filter((copy) => copy.email === email);
}
