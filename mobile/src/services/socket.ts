import type { ServerMessage } from '@couples/domain';
import type { Socket, SocketEvents } from '../sync/ports';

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
