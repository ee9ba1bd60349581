/** What someone had before them when they began an edit. It is plain JSON, so a draft can keep it. */
export interface Glance {
  wasPrivate: boolean;
}
