import { mkdirSync, writeFileSync } from 'node:fs';
import { phone } from '../phone';

export default ({ app }) => ({
  /** Gives the device these `storage` texts by key, and these `photos` in base64 by name. */
  putInStorage: async ({ storage, photos }) => {
    await app.close();
    phone.storage.fieldframe = new Map(Object.entries(storage));
    const folder = `${phone.folder}/files/photos`;
    mkdirSync(folder, { recursive: true });
    for (const [name, base64] of Object.entries(photos)) {
      writeFileSync(`${folder}/${name}`, base64, 'base64');
    }
  },
});
