import type { DeletedPage, DeletedRecord } from '@couples/domain';
import { useEffect, useState } from 'react';
import { useSyncState, useWorkspace } from '../../../hooks/useWorkspace';
import { askAsUser } from '../../../session/session-lifecycle';

/** One write can bring many changes in a row. */
const SETTLE_MS = 100;

interface Loaded {
  /** Absent until the server has answered once. */
  records?: DeletedRecord[];
  hasMore: boolean;
  problem?: string;
}

async function fetchPages(householdId: string, count: number): Promise<Loaded> {
  const records: DeletedRecord[] = [];
  let before: number | null = Number.MAX_SAFE_INTEGER;
  for (let fetched = 0; fetched < count && before !== null; fetched++) {
    const path = `/households/${householdId}/deleted?before=${before}`;
    const page: DeletedPage = await askAsUser<DeletedPage>({ method: 'GET', path });
    records.push(...page.records);
    before = page.before;
  }
  return { records, hasMore: before !== null };
}

/** Phones keep nothing that was deleted, so this asks the server, and again whenever the household changes. */
export function useDeletedRecords(): Loaded & { loadMore(): void; reload(): void } {
  const { householdId } = useWorkspace().identity;
  const revision = useSyncState((state) => state.revision);
  const [request, setRequest] = useState({ pages: 1 });
  const [loaded, setLoaded] = useState<Loaded>({ hasMore: false });

  useEffect(() => {
    let isWanted = true;
    async function load(): Promise<void> {
      try {
        const fresh = await fetchPages(householdId, request.pages);
        if (isWanted) setLoaded(fresh);
      } catch (error) {
        if (isWanted) setLoaded((old) => ({ ...old, problem: (error as Error).message }));
      }
    }
    const timer = setTimeout(() => void load(), SETTLE_MS);
    return () => {
      isWanted = false;
      clearTimeout(timer);
    };
  }, [householdId, revision, request]);

  return {
    ...loaded,
    loadMore: () => setRequest(({ pages }) => ({ pages: pages + 1 })),
    reload: () => setRequest(({ pages }) => ({ pages })),
  };
}
