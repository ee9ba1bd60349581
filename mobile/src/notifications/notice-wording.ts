import type { DueReminder, Notice, NotificationMessage } from '@couples/domain';
import type { LocalNotification, ScheduledNotification } from '../services/local-notification';
import { TOPIC_OF, type NotificationTopic } from '../services/preferences';
import { formatDate, formatTime } from '../services/region';
import type { Shown, View } from '../sync/view';
import type { Workspace } from '../sync/workspace';
import { counted } from '../utils/wording';

/** Nothing, if the record is no longer in this member's sight. */
function wordNotice(
  { view, identity }: Workspace,
  { kind, payload: { id, actorId } }: Notice,
): LocalNotification | undefined {
  const nameOf = (memberId: string): string => view.get('member', memberId)?.displayName ?? 'Someone';
  const actor = nameOf(actorId);

  if (kind === 'itemAdded') {
    const item = view.get('shoppingItem', id);
    const list = view.get('list', item?.listId);
    return (
      item &&
      list && { title: `${actor} added to ${list.name}`, body: item.name, destination: { entity: 'shoppingItem', id } }
    );
  }
  if (kind === 'taskAssigned') {
    const task = view.get('task', id);
    if (!task?.assigneeId) return undefined;
    const assignee = task.assigneeId === identity.userId ? 'you' : nameOf(task.assigneeId);
    const title = task.assigneeId === actorId ? `${actor} took on a task` : `${actor} assigned a task to ${assignee}`;
    return { title, body: task.title, destination: { entity: 'task', id } };
  }
  const wish = view.get('wish', id);
  const title = `${actor} ${kind === 'wishClaimed' ? 'claimed' : 'fulfilled'} ${wish?.wisherId === identity.userId ? 'your' : 'a'} wish`;
  return wish && { title, body: wish.title, destination: { entity: 'wish', id } };
}

export function wordMessage(
  workspace: Workspace,
  message: NotificationMessage,
  muted: readonly NotificationTopic[],
): LocalNotification | undefined {
  const notices = message.kind === 'summary' ? message.payload.missed : [message];
  const [latest, ...earlier] = notices
    .filter(({ kind }) => !muted.includes(TOPIC_OF[kind]))
    .flatMap((notice) => wordNotice(workspace, notice) ?? [])
    .reverse();
  if (!latest || earlier.length === 0) return latest;
  return {
    title: `${counted(earlier.length + 1, 'update')} while you were away`,
    body: [latest, ...earlier].map(({ title, body }) => `${title}: ${body}`).join('\n'),
    destination: latest.destination,
  };
}

/** It is worded long before it shows, so it never says "Today". */
export function wordReminder(
  view: View,
  { subject, date, time, at }: DueReminder<Shown<'event'> | Shown<'task'>>,
): ScheduledNotification {
  const { entity, id, title } = subject;
  const notification = { title, at, destination: { entity, id } };
  const day = formatDate('day', date);
  if (subject.entity === 'event') return { ...notification, body: `${day}, ${time ? formatTime(time) : 'all day'}` };
  const due = time ? `Due ${day}, ${formatTime(time)}` : `Due ${day}`;
  const parent = view.get('task', subject.parentTaskId);
  return { ...notification, body: parent ? `${parent.title} · ${due}` : due };
}
