import { randomUUID } from 'node:crypto';
import { copyFileSync, mkdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { phone } from '../phone';
import { appFolder } from './RNFSManager';

const PROVIDER = 'content://documents';

export default {
  /** Picks `phone.document`, or is cancelled. Only this module can read the address that it gives. */
  pick: async ({ type: [type] }) => {
    const { document } = phone;
    phone.document = undefined;
    if (!document) throw Object.assign(new Error('user canceled'), { code: 'OPERATION_CANCELED' });
    return [
      { uri: `${PROVIDER}${document}`, name: path.basename(document), type, nativeType: type },
    ];
  },
  keepLocalCopy: async ({ files }) =>
    files.map(({ uri, fileName }) => {
      const copy = path.join(appFolder('cache'), randomUUID(), fileName);
      mkdirSync(path.dirname(copy));
      copyFileSync(uri.slice(PROVIDER.length), copy);
      return { status: 'success', sourceUri: uri, localUri: pathToFileURL(copy).href };
    }),
};
