import { request } from 'node:http';

const part = (name, more = '') => `--edge\r\nContent-Disposition: form-data; name="${name}"${more}\r\n\r\n`;

/** An upload that has sent only its first bytes. Its `outcome` is the reply's status, or 'dropped' if there was none. */
export function beginUpload(server, { token }, taskId, first) {
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': 'multipart/form-data; boundary=edge',
    expect: '100-continue'
  };
  const upload = request(`${server.url}/attachments`, { method: 'POST', headers, agent: false });
  upload.write(`${part('taskId')}${taskId}\r\n${part('file', '; filename="photo.jpg"')}`);
  upload.write(first);
  return {
    accepted: new Promise((resolve) => upload.on('continue', resolve)),
    outcome: new Promise((resolve) => {
      upload.on('response', (reply) => resolve(reply.resume().statusCode)).on('error', () => resolve('dropped'));
    }),
    send: (bytes) => new Promise((resolve) => upload.write(bytes, resolve)),
    finish: () => upload.end('\r\n--edge--\r\n')
  };
}
