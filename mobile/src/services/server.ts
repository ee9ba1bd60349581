import { NATIVE_REDIRECT_URI } from '@couples/domain';
import { socketUrl } from './socket';

export const SERVER_URL = (process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:3000').replace(/\/+$/, '');
export const REDIRECT_URI: string = NATIVE_REDIRECT_URI;

/** React Native's WebSocket takes headers, which the standard one does not. */
type NativeWebSocket = new (url: string, protocols: null, options: { headers: Record<string, string> }) => WebSocket;

export function openWebSocket(token: string): WebSocket {
  const headers = { Authorization: `Bearer ${token}` };
  return new (WebSocket as unknown as NativeWebSocket)(socketUrl(SERVER_URL), null, { headers });
}
