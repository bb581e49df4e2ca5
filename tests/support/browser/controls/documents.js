import { readFile } from 'node:fs/promises';

export default ({ app, page }) => ({
  /** Presses a button that opens the file chooser, and picks this file. */
  pickFile: async (name, file) => {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.press(name)]);
    await chooser.setFiles(file);
  },
  /** Presses a button that saves a file, and gives its `name` and `bytes`. */
  saveFile: async (name) => {
    const [file] = await Promise.all([page.waitForEvent('download'), app.press(name)]);
    return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
  },
});
