import { Buffer } from 'node:buffer';
import { request as httpRequest } from 'node:http';

const BOUNDARY = 'fieldframe-test-boundary';

/** A multipart body with one part named `file`. */
export const fileForm = (bytes, filename = 'photo.jpg') => ({
  headers: { 'content-type': `multipart/form-data; boundary=${BOUNDARY}` },
  body: Buffer.concat([
    Buffer.from(
      `--${BOUNDARY}\r\nContent-Disposition: form-data; name="file"; filename="${filename}"\r\n\r\n`,
    ),
    Buffer.isBuffer(bytes) ? bytes : Buffer.from(bytes),
    Buffer.from(`\r\n--${BOUNDARY}--\r\n`),
  ]),
});

const exchange = (url, options, payload) =>
  new Promise((resolve, reject) => {
    const outgoing = httpRequest(url, options, (incoming) => {
      const chunks = [];
      incoming.on('data', (chunk) => chunks.push(chunk));
      incoming.on('error', reject);
      incoming.on('end', () => {
        const { statusCode: status, headers } = incoming;
        const bytes = Buffer.concat(chunks);
        const isJson = /json/.test(headers['content-type']) && !headers['content-encoding'];
        resolve({ status, headers, bytes, body: isJson ? JSON.parse(bytes) : bytes.toString() });
      });
    });
    outgoing.on('error', reject).end(payload);
  });

/**
 * Calls a server as one person, or as nobody. `send` gives `{ status, headers, body, bytes }`
 * whatever the status; the others give the body, and throw on a refusal.
 */
export const clientFor = (server, token) => {
  const send = (method, path, body, extraHeaders) => {
    const payload = body === undefined || Buffer.isBuffer(body) ? body : JSON.stringify(body);
    const headers = {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(payload && {
        'content-type': 'application/json',
        'content-length': Buffer.byteLength(payload),
      }),
      ...extraHeaders,
    };
    return exchange(`${server.url}${path}`, { method, headers }, payload);
  };
  const expecting = (method) => async (path, body, headers) => {
    const reply = await send(method, path, body, headers);
    if (reply.status < 300) return reply.body;
    throw new Error(`${method} ${path} gave ${reply.status}: ${reply.bytes}`);
  };
  return {
    send,
    get: expecting('GET'),
    post: expecting('POST'),
    put: expecting('PUT'),
    patch: expecting('PATCH'),
    delete: expecting('DELETE'),
    sendFile: (path, bytes, filename) => {
      const { body, headers } = fileForm(bytes, filename);
      return send('POST', path, body, headers);
    },
  };
};
