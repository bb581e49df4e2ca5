import { readFileSync } from 'node:fs';
import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { emit, eventSource, isAlive } from '../nativeEvents';
import { canReach, phone } from '../phone';

// Android's HTTP client, over real sockets. React Native's own XMLHttpRequest runs on top of it.

const BOUNDARY = 'a1d8c0f6-phone-part-boundary';
const running = new Map();

const bytesOf = ({ string, base64, uri }) => {
  if (uri) return readFileSync(fileURLToPath(uri));
  return base64 ? Buffer.from(base64, 'base64') : Buffer.from(string ?? '');
};

const multipart = (parts) =>
  Buffer.concat([
    ...parts.flatMap((part) => [
      Buffer.from(`--${BOUNDARY}\r\n`),
      ...part.headers.map(([name, value]) => Buffer.from(`${name}: ${value}\r\n`)),
      Buffer.from('\r\n'),
      bytesOf(part),
      Buffer.from('\r\n'),
    ]),
    Buffer.from(`--${BOUNDARY}--\r\n`),
  ]);

const exchange = async ({ method, url, id, headerList, data, responseType, signal }) => {
  await nextTurn();
  if (!isAlive() || !canReach(url)) throw new Error(`Failed to connect to ${url}`);

  const headers = Object.fromEntries(headerList.map(([name, text]) => [name.toLowerCase(), text]));
  const body = data.formData ? multipart(data.formData) : bytesOf(data);
  if (data.formData) {
    const type = headers['content-type'] ?? 'multipart/form-data';
    if (!type.startsWith('multipart/')) throw new Error(`multipart != ${type}`);
    headers['content-type'] = `${type}; boundary=${BOUNDARY}`;
  }

  const response = await new Promise((resolve, reject) => {
    request(url, { method, headers, signal, agent: false }, resolve)
      .on('error', reject)
      .on('finish', () => emit('didSendNetworkData', [id, body.length, body.length]))
      .end(body.length > 0 ? body : undefined);
  });
  emit('didReceiveNetworkResponse', [id, response.statusCode, response.headers, url]);
  const reply = await buffer(response);
  emit('didReceiveNetworkData', [id, reply.toString(responseType === 'text' ? 'utf8' : 'base64')]);
};

export default {
  ...eventSource,
  sendRequest: async (method, url, id, headerList, data, responseType, _updates, timeoutMs) => {
    const controller = new AbortController();
    const cut = () => controller.abort();
    const timer = timeoutMs > 0 && setTimeout(() => controller.abort('timeout'), timeoutMs);
    const { signal } = controller;
    const { connections } = phone;
    running.set(id, cut);
    connections.add(cut);
    const error = await exchange({ method, url, id, headerList, data, responseType, signal }).catch(
      ({ message }) => message,
    );
    clearTimeout(timer);
    running.delete(id);
    connections.delete(cut);
    emit('didCompleteNetworkResponse', [id, error ?? null, signal.reason === 'timeout']);
  },
  abortRequest: (id) => running.get(id)?.(),
};
