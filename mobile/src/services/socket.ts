import type { ClientMessage, ServerMessage } from '@couples/domain';

export interface SocketEvents {
  onOpen(): void;
  onMessage(message: ServerMessage): void;
  onClose(): void;
}

export interface Socket {
  send(message: ClientMessage): void;
  close(): void;
}

export function socketUrl(serverUrl: string): string {
  return `${serverUrl.replace(/^http/, 'ws')}/ws`;
}

/** Makes a WebSocket speak our messages. */
export function adaptSocket(socket: WebSocket, events: SocketEvents): Socket {
  socket.onopen = () => events.onOpen();
  socket.onclose = () => events.onClose();
  // A close event follows every error.
  socket.onerror = () => undefined;
  socket.onmessage = ({ data }) => events.onMessage(JSON.parse(String(data)) as ServerMessage);
  return { send: (message) => socket.send(JSON.stringify(message)), close: () => socket.close() };
}
