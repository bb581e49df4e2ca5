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

test('the file comes out whole, wherever the network cuts the body', async () => {
  const contents = fc.string({ unit: fc.constantFrom(...'\r\n-e\xff\0'), maxLength: 100 });
  const property = fc.asyncProperty(contents, fc.nat(), fc.nat(), async (content, ...places) => {
    const body = `${NOTE}${part('name="file"; filename="a.jpg"', content)}${NOTE}${END}`;
    const [a, b] = places.map((place) => place % body.length).sort((x, y) => x - y);
    const { bytes } = await read(body.slice(0, a), body.slice(a, b), body.slice(b));
    assert.equal(bytes.toString('latin1'), content);
  });
  await fc.assert(property, { seed: 5, numRuns: 500 });
});

test('a body that comes a byte at a time is kept in few chunks', async () => {
  const content = 'abcdefg'.repeat(1000);
  const body = `${part('name="file"; filename="a.jpg"', content)}${END}`;
  const raw = Readable.from([...body].map((letter) => Buffer.from(letter)));
  const upload = await receiveUpload({ raw, headers: { 'content-type': contentType } }, 10_000);
  assert.ok(upload.chunks.length <= 1000);
  assert.equal(String((await fileIn(upload)).bytes), content);
});

test('a file is taken whatever the encoding of its name', async () => {
  const named = (name) => read(part(`name="file"; filename="${name}"`, 'x'), END);
  assert.equal((await named('enqu\xc3\xaate.xlsx')).filename, 'enquête.xlsx');
  assert.equal(String((await named('enqu\xeate.xlsx')).bytes), 'x');
});

test('a body that ends within its file, or has none, is refused', async () => {
  const file = part('name="file"; filename="a.jpg"', 'the content');
  for (let end = 0; end <= file.length; end += 1) {
    await assert.rejects(read(file.slice(0, end)), { status: 400 });
  }
  await assert.rejects(read(NOTE, END), { status: 400, message: /part named "file"/ });
  const withoutBoundary = { contentType: 'multipart/form-data', chunks: [], maxBytes: 100 };
  await assert.rejects(fileIn(withoutBoundary), { status: 400, message: /Boundary not found/ });
});
