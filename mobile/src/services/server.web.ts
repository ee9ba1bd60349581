import { SOCKET_PROTOCOL, SOCKET_TOKEN_PREFIX } from '@couples/domain';
import { socketUrl } from './socket';

export const SERVER_URL = location.origin;
export const REDIRECT_URI = `${SERVER_URL}/app/`;

export function openWebSocket(token: string): WebSocket {
  return new WebSocket(socketUrl(SERVER_URL), [SOCKET_PROTOCOL, SOCKET_TOKEN_PREFIX + token]);
}
