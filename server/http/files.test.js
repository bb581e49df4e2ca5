import assert from 'node:assert/strict';
import { Readable } from 'node:stream';
import { test } from 'node:test';
import fc from 'fast-check';
import Fastify from 'fastify';
import { acceptFiles, readUploadedFile } from './files.js';

const part = (disposition, content) =>
  `--edge\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n${content}\r\n`;
const NOTE = part('name="note"', 'From the north well');
const END = '--edge--\r\n';

const app = Fastify();
acceptFiles(app);
app.post('/', (request) =>
  readUploadedFile(request, 100).then(
    ({ bytes, filename }) => ({ content: bytes.toString('latin1'), filename }),
    ({ status, message }) => ({ status, message }),
  ),
);

const send = async (contentType, ...texts) => {
  const payload = Readable.from(texts.filter(Boolean).map((text) => Buffer.from(text, 'latin1')));
  const headers = { 'content-type': contentType };
  return (await app.inject({ method: 'POST', url: '/', headers, payload })).json();
};
const read = (...texts) => send('Multipart/Form-Data; boundary="edge"', ...texts);

test('the file comes out whole, wherever the network cuts the body', async () => {
  const contents = fc.string({ unit: fc.constantFrom(...'\r\n-e\xff\0'), maxLength: 100 });
  const property = fc.asyncProperty(contents, fc.nat(), fc.nat(), async (content, ...places) => {
    const body = `${NOTE}${part('name="file"; filename="a.jpg"', content)}${NOTE}${END}`;
    const [a, b] = places.map((place) => place % body.length).sort((x, y) => x - y);
    assert.equal((await read(body.slice(0, a), body.slice(a, b), body.slice(b))).content, content);
  });
  await fc.assert(property, { seed: 5, numRuns: 300 });
});

test('a file may fill its limit, and not pass it', async () => {
  const sized = (size) => read(part('name="file"; filename="a.jpg"', 'x'.repeat(size)), END);
  assert.equal((await sized(100)).content.length, 100);
  assert.equal((await sized(101)).status, 413);
});

test('the first file is taken, whatever the encoding of its name', async () => {
  const second = part('name="other"; filename="b.jpg"', 'y');
  const named = (name) => read(part(`name="file"; filename="${name}"`, 'x'), second, END);
  assert.equal((await named('enqu\xc3\xaate.xlsx')).filename, 'enquête.xlsx');
  assert.equal((await named('enqu\xeate.xlsx')).content, 'x');
});

test('a body that ends within its file, or has none, is refused', async () => {
  const file = part('name="file"; filename="a.jpg"', 'the content');
  for (let end = 0; end <= file.length; end += 1) {
    assert.equal((await read(file.slice(0, end))).status, 400);
  }
  assert.match((await read(NOTE, END)).message, /part named "file"/);
  assert.match((await send('multipart/form-data', file, END)).message, /Boundary not found/);
});

test('a body as React Native writes it on iOS, with the longest boundary allowed, is read', async () => {
  const boundary = 'aZ9_.'.repeat(14);
  const headers =
    'content-disposition: form-data; name="file"; filename="a.jpg"\r\ncontent-type: image/jpeg';
  const body = `--${boundary}\r\n${headers}\r\n\r\nx\r\n--${boundary}--\r\n`;
  assert.deepEqual(await send(`multipart/form-data; boundary=${boundary}`, body), {
    filename: 'a.jpg',
    content: 'x',
  });
});
