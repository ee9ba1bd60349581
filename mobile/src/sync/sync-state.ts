import type { Ending, Stranding } from './catch-up';

export interface SyncState {
  /** Rises whenever the view may have changed. */
  revision: number;
  /** Rises with it when the change is the user's own. */
  ownEdits: number;
  /** False until the phone has the lists, the items and the open tasks. */
  hasCurrent: boolean;
  /** False until it also has all of the history, from the server or from its cache. */
  isWhole: boolean;
  /** How much of that it has by now, from 0 to 1, when there is enough of it to tell. */
  progress?: number;
  /** Whether it has been whole, and level with the server, since the app started. */
  hasSynced: boolean;
  canReceive: boolean;
  canSend: boolean;
  /** Why not, when the server is there and the reason is known. */
  receiveProblem?: string;
  sendProblem?: string;
  /** False while storage is too full to hold the queue. */
  canSave: boolean;
  waiting: number;
  refused: number;
  ended?: Ending;
  stranded?: Stranding;
}

export const AT_START: SyncState = {
  revision: 0,
  ownEdits: 0,
  hasCurrent: false,
  isWhole: false,
  hasSynced: false,
  canReceive: true,
  canSend: true,
  canSave: true,
  waiting: 0,
  refused: 0,
};
