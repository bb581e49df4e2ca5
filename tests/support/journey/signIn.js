/** Signs in through the sign-in screen, and goes on to `path` if given. A closed app starts there. */
export const signIn = async (app, { email, password }, path) => {
  const wasOpen = app.isOpen();
  if (!wasOpen) await app.open(path);
  await app.type('Email', email);
  await app.type('Password', password);
  await app.press('Sign in');
  await app.notSee('Password');
  if (wasOpen && path) await app.open(path);
};
