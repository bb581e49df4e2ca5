/** Signs in through the sign-in screen, starting the app if need be, and goes on to `path` if given. */
export const signIn = async (app, { email, password }, path) => {
  if (path || !app.isOpen()) await app.open(path);
  await app.type('Email', email);
  await app.type('Password', password);
  await app.press('Sign in');
  await app.notSee('Password');
};
