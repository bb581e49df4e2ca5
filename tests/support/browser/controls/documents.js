export default ({ app, page }) => ({
  /** Presses a button that opens the file chooser, and picks this file. */
  pickFile: async (name, file) => {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.press(name)]);
    await chooser.setFiles(file);
  },
});
