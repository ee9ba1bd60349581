import { DAY_MS } from '@couples/domain';
import { expect, it } from 'vitest';
import { patchRecords } from '../../src/sync/edits';
import { backUp } from './support/backups';
import { server, twoPhones } from './support/two-phones';

it('does not put a copy back over what the same phone has typed since, though its clock is slow', async () => {
  const { a, wait } = await twoPhones();
  const [id] = a.add('Old');
  await wait();
  const goBack = await backUp(server);
  patchRecords(a.workspace, 'task', [id], { note: 'Lost' });
  await wait();
  await a.goOffline();
  a.phone.clockError = -DAY_MS;
  patchRecords(a.workspace, 'task', [id], { title: 'Typed since' });
  await goBack();
  await a.reconnect(60_000);
  a.workspace.recovery.accept();
  await wait();
  expect(await a.client.see(id)).toMatchObject({ title: 'Typed since', note: 'Lost' });
});
