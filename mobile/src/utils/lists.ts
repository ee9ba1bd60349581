import type { ListKind } from '@couples/domain';
import type { Shown, View } from '../sync/view';

export function listsOf(view: Pick<View, 'within'>, kind: ListKind): Shown<'list'>[] {
  return view.within('list').filter((list) => list.kind === kind);
}
