import { HEADERS, LIMITS, PROTOCOL, Refusal, type ApiReply, type ApiRequest } from '@ovens/domain';
import { isErrorBody, NoReply } from '@ovens/sync';
import axios from 'axios';
import { photoFiles } from '@/platform/photo-files';
import { hearServerTime } from './stopwatch';

export interface Credentials {
  server: string;
  token?: string;
}

/** `part` is a file that is not one of the phone's stored photos; `binary` asks for the reply's bytes. */
export type HttpRequest = ApiRequest & { part?: Blob; binary?: boolean };

export const bearer = ({ token }: Credentials): Record<string, string> =>
  token ? { Authorization: `Bearer ${token}` } : {};

export const headersOf = (credentials: Credentials) => ({
  ...bearer(credentials),
  [HEADERS.protocol]: String(PROTOCOL)
});

/** React Native puts the system's own words for a failure in the reply's text. A browser gives no cause. */
function isDistrust(error: unknown): boolean {
  const request = axios.isAxiosError(error) ? (error.request as XMLHttpRequest | undefined) : undefined;
  return request?.responseType === '' && /certifi|CLEARTEXT|App Transport Security/i.test(request.responseText);
}

async function multipart({ body = {}, file, part }: HttpRequest): Promise<FormData> {
  const form = new FormData();
  for (const [name, value] of Object.entries(body)) if (value != null) form.append(name, String(value));
  form.append('file', file ? await photoFiles.part(file.path, file.name) : (part as Blob));
  return form;
}

/** Resolves with any status. It gives up after 15 seconds without progress, so a slow upload is not cut short. */
export async function send(credentials: Credentials, request: HttpRequest): Promise<ApiReply> {
  const uploads = Boolean(request.file ?? request.part);
  const data = uploads ? await multipart(request) : request.body;
  const abort = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const allow = (seconds: number) => {
    clearTimeout(timer);
    timer = setTimeout(() => abort.abort(), seconds * 1000);
  };
  const keepAlive = () => allow(LIMITS.requestSeconds);
  allow(request.binary ? LIMITS.fileSeconds : LIMITS.requestSeconds);
  try {
    const {
      status,
      headers,
      data: body
    } = await axios.request<unknown>({
      adapter: 'xhr',
      baseURL: credentials.server,
      url: request.path,
      method: request.method,
      params: request.query,
      data,
      headers: {
        ...request.headers,
        ...headersOf(credentials),
        ...(uploads && { 'Content-Type': 'multipart/form-data' })
      },
      responseType: request.binary ? 'arraybuffer' : undefined,
      validateStatus: null,
      signal: abort.signal,
      onUploadProgress: uploads ? keepAlive : undefined,
      onDownloadProgress: keepAlive
    });
    hearServerTime(headers?.date);
    return { status, body };
  } catch (error) {
    if (isDistrust(error)) throw new NoReply('untrusted');
    throw new NoReply(abort.signal.aborted ? 'timeout' : 'offline');
  } finally {
    clearTimeout(timer);
  }
}

const readJson = (bytes: unknown): Promise<unknown> => new Response(bytes as ArrayBuffer).json().catch(() => null);

/** For what needs a connection. Rejects with the server's `Refusal`, or with `NoReply` if our server did not answer. */
export async function call<T>(credentials: Credentials, request: HttpRequest): Promise<T> {
  const { status, body } = await send(credentials, request);
  if (status < 300 && (typeof body === 'object' || body === '')) return body as T;
  const error = request.binary ? await readJson(body) : body;
  throw isErrorBody(error) ? new Refusal(status, error, error) : new NoReply('offline');
}
