import type { Base } from '@couples/domain';

/** What someone had before them when they began an edit. It is plain JSON with no text, so a draft can keep it. */
export interface Glance extends Omit<Base, 'phone'> {
  wasPrivate: boolean;
}
