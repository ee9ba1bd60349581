import { API_HEADER, API_LEVEL, LEVELS_HEADER, type RefusalReason } from '@couples/domain';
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
  | { kind: 'refused'; status: number; message: string; reason?: RefusalReason }
  /** No answer, a 5xx, or an answer from something else, such as a Wi-Fi login page. */
  | { kind: 'unreachable'; problem?: string };

export type ApiClient = <Body>(call: ApiCall) => Promise<Reply<Body>>;

/** Which of the two is too old for the other. A server that names no levels is at the first. */
function versionProblem(levels: string = '1-1'): string | undefined {
  const [oldestApp = 1, server = 1] = levels.split('-').map(Number);
  if (server < API_LEVEL) return 'The server is too old for this app. Update the server.';
  return oldestApp > API_LEVEL ? 'This app is too old for the server. Update the app.' : undefined;
}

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

    const problem = versionProblem(response.headers[LEVELS_HEADER.name] as string | undefined);
    if (problem) return { kind: 'unreachable', problem };

    const { status, data } = response;
    // A body that was cut short stays a string.
    if (status !== 204 && typeof data !== 'object') return { kind: 'unreachable' };
    if (status >= 500) return { kind: 'unreachable', problem: (data as { message?: string }).message };
    if (status >= 400) return { ...(data as { message: string; reason?: RefusalReason }), kind: 'refused', status };
    return { kind: 'ok', body: data as Body };
  };
}
