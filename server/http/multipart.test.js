import assert from 'node:assert/strict';
import { Readable } from 'node:stream';
import { test } from 'node:test';
import fc from 'fast-check';
import { receiveUpload } from './files.js';
import { fileIn } from './multipart.js';

const contentType = 'Multipart/Form-Data; boundary="edge"';
const part = (disposition, content) =>
  `--edge\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n${content}\r\n`;
const NOTE = part('name="note"', 'From the north well');
const END = '--edge--\r\n';

// A thread is handed plain byte arrays.
const read = (...texts) =>
  fileIn({
    contentType,
    chunks: texts.map((text) => new Uint8Array(Buffer.from(text, 'latin1'))),
    maxBytes: 100,
  });

test('the file comes out whole, wherever the network cuts the body', () => {
  const contents = fc.string({ unit: fc.constantFrom(...'\r\n-e\xff\0'), maxLength: 100 });
  const property = fc.property(contents, fc.nat(), fc.nat(), (content, ...places) => {
    const body = `${NOTE}${part('name="file"; filename="a.jpg"', content)}${NOTE}${END}`;
    const [a, b] = places.map((place) => place % body.length).sort((x, y) => x - y);
    const { bytes } = read(body.slice(0, a), body.slice(a, b), body.slice(b));
    assert.equal(bytes.toString('latin1'), content);
  });
  fc.assert(property, { seed: 5, numRuns: 500 });
});

test('a body that comes a byte at a time is kept in few chunks', async () => {
  const content = 'abcdefg'.repeat(1000);
  const body = `${part('name="file"; filename="a.jpg"', content)}${END}`;
  const raw = Readable.from([...body].map((letter) => Buffer.from(letter)));
  const upload = await receiveUpload({ raw, headers: { 'content-type': contentType } }, 10_000);
  assert.ok(upload.chunks.length <= 1000);
  assert.equal(String(fileIn(upload).bytes), content);
});

test('a file is taken whatever the encoding of its name', () => {
  const named = (name) => read(part(`name="file"; filename="${name}"`, 'x'), END);
  assert.equal(named('enqu\xc3\xaate.xlsx').filename, 'enquête.xlsx');
  assert.equal(String(named('enqu\xeate.xlsx').bytes), 'x');
});

test('a body that ends within its file, or has none, is refused', () => {
  const file = part('name="file"; filename="a.jpg"', 'the content');
  for (let end = 0; end <= file.length; end += 1) {
    assert.throws(() => read(file.slice(0, end)), { status: 400 });
  }
  assert.throws(() => read(NOTE, END), { status: 400, message: /part named "file"/ });
  const withoutBoundary = { contentType: 'multipart/form-data', chunks: [], maxBytes: 100 };
  assert.throws(() => fileIn(withoutBoundary), { status: 400, message: /no boundary/ });
});

test('a body as React Native writes it on iOS, with the longest boundary allowed, is read', () => {
  const boundary = 'aZ9_.'.repeat(14);
  const headers =
    'content-disposition: form-data; name="file"; filename="a.jpg"\r\ncontent-type: image/jpeg';
  const chunks = [Buffer.from(`--${boundary}\r\n${headers}\r\n\r\nx\r\n--${boundary}--\r\n`)];
  const upload = { contentType: `multipart/form-data; boundary=${boundary}`, chunks, maxBytes: 1 };
  assert.deepEqual(fileIn(upload), { filename: 'a.jpg', bytes: Buffer.from('x') });
});
