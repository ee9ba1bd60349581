import { commandsOf, ENTITY_RULES } from '@couples/domain';
import type { ApiCall } from '../../services/api-client';
import type { QueuedWrite } from './queued-write';

/** On top of the usual time, since a weak signal takes long to carry a batch. */
const TIMEOUT = { usualMs: 15_000, perWriteMs: 200 };

type Keyed = Pick<QueuedWrite, 'key' | 'write'>;

function batchCall(householdId: string, batch: readonly Keyed[]): ApiCall {
  return {
    method: 'POST',
    path: `/households/${householdId}/writes`,
    body: { writes: batch.map(({ key, write }) => ({ key, write })) },
    timeoutMs: TIMEOUT.usualMs + batch.length * TIMEOUT.perWriteMs,
  };
}

/** A write by itself goes to its own route. */
export function callFor(householdId: string, ...batch: Keyed[]): ApiCall {
  const { key, write } = batch[0] ?? {};
  if (!write || write.op === 'putBack' || batch.length > 1) return batchCall(householdId, batch);
  const collection = `/households/${householdId}/${ENTITY_RULES[write.entity].collection}`;
  const call = (method: ApiCall['method'], path: string, body: object): ApiCall => ({
    method,
    path: collection + path,
    body: { ...body, editedAt: write.editedAt, base: write.base, private: write.private },
    idempotencyKey: key,
  });
  if (write.op === 'create') return call('POST', '', { id: write.id, fields: write.fields });
  if (write.op === 'patch') return call('PATCH', `/${write.id}`, { fields: write.fields });
  if (write.op === 'patchMany') return call('PATCH', '', { ids: write.ids, fields: write.fields });
  if (write.op === 'takeBack') return call('POST', '/take-back', { ids: write.ids, of: write.of });
  const { entity, name, ids, args } = write;
  if (commandsOf(entity)[name]?.actsOn === 'one') return call('POST', `/${ids[0]}/${name}`, { args });
  return call('POST', `/${name}`, { ids, args });
}
