// Writes Let's Encrypt's root certificates to the file named, for the Android build to bundle.
// They come from Node's own trust store, so there is no copy here to keep up to date.
import { X509Certificate } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { rootCertificates } from 'node:tls';

const [file] = process.argv.slice(2);
const roots = rootCertificates.filter((pem) => /\bISRG\b/.test(new X509Certificate(pem).subject));
if (roots.length === 0) throw new Error("This Node has none of Let's Encrypt's roots");

mkdirSync(dirname(file), { recursive: true });
writeFileSync(file, `${roots.join('\n')}\n`);
