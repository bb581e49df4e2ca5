import { phone } from '../phone';

export default ({ app }) => ({
  /** Presses a button that opens the file chooser, and picks this file. */
  pickFile: (name, file) => {
    phone.document = file;
    return app.press(name);
  },
});
