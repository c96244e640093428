import { get } from 'node:http';

/** Waits for something that another request or process brings about. */
export async function until(condition, what = 'the condition') {
  for (const start = Date.now(); !(await condition()); await new Promise((resolve) => setTimeout(resolve, 10))) {
    if (Date.now() - start > 20_000) throw new Error(`Gave up waiting for ${what}`);
  }
}

/** The body of a reply that has to be a success. */
export async function ok(request) {
  const { status, body } = await request;
  if (status >= 300) throw new Error(`Expected success, got ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** One person's view of a server. Every call gives `{ status, body, headers }`; a body that is not JSON is a Buffer. */
export class Client {
  constructor(
    private readonly server: { url: string },
    public token?: string,
    public profile?
  ) {}

  async send(method, path, body?, headers = {}) {
    const asIs = body === undefined || typeof body === 'string' || body instanceof FormData || ArrayBuffer.isView(body);
    const reply = await fetch(this.server.url + path, {
      method,
      redirect: 'manual',
      body: asIs ? body : JSON.stringify(body),
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(!asIs && { 'content-type': 'application/json' }),
        ...headers
      }
    });
    const bytes = Buffer.from(await reply.arrayBuffer());
    const isJson = bytes.length > 0 && reply.headers.get('content-type')?.includes('application/json');
    return { status: reply.status, headers: reply.headers, body: isJson ? JSON.parse(bytes.toString()) : bytes };
  }

  get = (path, headers?) => this.send('GET', path, undefined, headers);
  post = (path, body?, headers?) => this.send('POST', path, body, headers);
  put = (path, body?, headers?) => this.send('PUT', path, body, headers);
  patch = (path, body?, headers?) => this.send('PATCH', path, body, headers);
  delete = (path, headers?) => this.send('DELETE', path, undefined, headers);

  upload(fields, bytes, name = 'photo.jpg', headers?) {
    const form = new FormData();
    form.set('file', new Blob([bytes]), name);
    for (const [field, value] of Object.entries(fields)) if (value !== undefined) form.set(field, String(value));
    return this.post('/attachments', form, headers);
  }

  /** Every item of a list, page by page. */
  async all(path) {
    const items = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await ok(this.get(`${path}${path.includes('?') ? '&' : '?'}cursor=${cursor}`));
      items.push(...page.items);
      cursor = page.nextCursor;
    }
    return items;
  }

  /** Pulls to the last page. */
  async pull(cursor = '', headers?) {
    const pages = [];
    do pages.push(await ok(this.get(`/sync?cursor=${pages.at(-1)?.cursor ?? cursor}`, headers)));
    while (pages.at(-1).more);
    return { ...pages.at(-1), reset: pages[0].reset, changes: pages.flatMap((page) => page.changes), pages };
  }

  /** Opens `/events`. Settles once the server is listening for this client. */
  listen(extra = {}): Promise<{ status: number; text: string; pokes: number; ended: boolean; close(): void }> {
    return new Promise((resolve, reject) => {
      const headers = { authorization: `Bearer ${this.token}`, ...extra };
      const request = get(`${this.server.url}/events`, { headers, agent: false }, (reply) => {
        const stream = { status: reply.statusCode, text: '', pokes: 0, ended: false, close: () => request.destroy() };
        reply.on('data', (chunk) => (stream.pokes = (stream.text += chunk).split('event: poke').length - 1));
        reply.on('error', () => {}).on('close', () => (stream.ended = true));
        resolve(stream);
      }).on('error', reject);
    });
  }
}

/** The patches among the events that a stream has had. */
export const patchesIn = ({ text }) =>
  [...text.matchAll(/^data: (\{"task".*)\n\n/gm)].map(([, json]) => JSON.parse(json));
