import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { eventually } from '../../journey/eventually';
import { phone } from '../phone';

export default ({ app }) => ({
  /** Presses a button that opens the file chooser, and picks this file. */
  pickFile: (name, file) => {
    phone.document = file;
    return app.press(name);
  },
  /** Presses a button that opens the share sheet, and gives its file's `name` and `bytes`. */
  saveFile: async (name) => {
    const { length } = phone.shared ?? [];
    await app.press(name);
    const path = fileURLToPath(await eventually(() => phone.shared[length].url));
    return { name: basename(path), bytes: readFileSync(path) };
  },
});
