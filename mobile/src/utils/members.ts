import type { Shown, View } from '../sync/view';

export function activeMembers(view: View): Shown<'member'>[] {
  return view
    .within('member')
    .filter(({ active }) => active)
    .sort((a, b) => a.displayName.localeCompare(b.displayName));
}
