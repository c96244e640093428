import { Client } from './client';
import { signature } from './images';

/** The real server behind the fake's `send(request, token)`. As there, a file is blank if its name says so. */
export const sendTo =
  (server) =>
  async ({ method, path, query = {}, body, file, headers }, token?) => {
    const client = new Client(server, token);
    const search = new URLSearchParams(Object.entries(query).filter(([, value]) => value !== undefined));
    const fields = Object.fromEntries(Object.entries(body ?? {}).filter(([, value]) => value !== null));
    const reply = await (file
      ? client.upload(fields, await signature(file.name.includes('blank') ? 0 : 300), file.name, headers)
      : client.send(method, search.size ? `${path}?${search}` : path, body, headers));
    return { status: reply.status, body: reply.body };
  };
