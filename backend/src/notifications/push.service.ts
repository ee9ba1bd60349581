import type { Notice, NoticeKind, NoticePayload } from '@couples/domain';

export interface PushRegistration {
  sessionId: string;
  token: string;
  device: string;
}

/** How a notification reaches a user. A version for a push vendor would replace the local one in the module. */
export abstract class PushService {
  abstract register(registration: PushRegistration): Promise<void>;
  abstract send(userId: string, kind: NoticeKind, payload: NoticePayload): void;
  /** Hears of each notification that is on its way to a user. Returns a function that stops listening. */
  abstract onReceive(listener: (userId: string, notice: Notice) => void): () => void;
}
