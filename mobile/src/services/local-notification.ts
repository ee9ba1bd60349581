/** What a tap on a notification opens. */
export type Destination = { entity: 'task' | 'shoppingItem' | 'wish' | 'event'; id: string };

export interface LocalNotification {
  title: string;
  body: string;
  destination: Destination;
}

export type ScheduledNotification = LocalNotification & { at: number };

/** The device's side of notifications. */
export interface Notifier {
  /** Asks the first time when `ask` is set. */
  isAllowed(ask: boolean): Promise<boolean>;
  show(notification: LocalNotification): Promise<void>;
  /** Replaces all that was scheduled before. */
  schedule(notifications: readonly ScheduledNotification[]): Promise<void>;
  /** Cancels what is scheduled and takes down what is showing. */
  clear(): Promise<void>;
  onTap(listener: (destination: Destination) => void): () => void;
}
