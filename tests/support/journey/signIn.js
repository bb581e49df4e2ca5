/** Signs in through the sign-in screen, starting the app if need be. */
export const signIn = async (app, { email, password }) => {
  if (!app.isOpen()) await app.open();
  await app.type('Email', email);
  await app.type('Password', password);
  await app.press('Sign in');
  await app.notSee('Password');
};
