/** Opens the browser's file dialog, for an input with these attributes. Cancelling gives nothing. */
export const chooseFile = (attributes) =>
  new Promise((resolve) => {
    const input = document.createElement('input');
    const finish = () => {
      resolve(input.files[0]);
      input.remove();
    };
    Object.assign(input, { type: 'file', hidden: true });
    Object.entries(attributes).forEach(([name, value]) => input.setAttribute(name, value));
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    // Safari drops the events of an input that is not in the page.
    document.body.append(input);
    input.click();
  });
