import { API_HEADER } from '@couples/domain';
import axios, { type AxiosAdapter } from 'axios';

const TIMEOUT_MS = 15_000;

export interface ApiCall {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  body?: object;
  idempotencyKey?: string;
  timeoutMs?: number;
}

export type Reply<Body> =
  | { kind: 'ok'; body: Body }
  /** Our server's own 4xx. */
  | { kind: 'refused'; status: number; message: string }
  /** No answer, a 5xx, or an answer from something else, such as a Wi-Fi login page. */
  | { kind: 'unreachable' };

export type ApiClient = <Body>(call: ApiCall) => Promise<Reply<Body>>;

export function createApiClient(baseURL: string, token?: string, adapter?: AxiosAdapter): ApiClient {
  const http = axios.create({
    baseURL,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    validateStatus: null,
    ...(adapter && { adapter }),
  });

  return async <Body>({
    method,
    path,
    body,
    idempotencyKey,
    timeoutMs = TIMEOUT_MS,
  }: ApiCall): Promise<Reply<Body>> => {
    const headers = idempotencyKey ? { 'Idempotency-Key': idempotencyKey } : {};
    const response = await http
      .request<unknown>({ method, url: path, data: body, headers, timeout: timeoutMs })
      .catch(() => undefined);
    if (response?.headers[API_HEADER.name] !== API_HEADER.value) return { kind: 'unreachable' };

    const { status, data } = response;
    // A body that was cut short stays a string.
    if (status >= 500 || (status !== 204 && typeof data !== 'object')) return { kind: 'unreachable' };
    if (status >= 400) return { kind: 'refused', status, message: (data as { message: string }).message };
    return { kind: 'ok', body: data as Body };
  };
}
