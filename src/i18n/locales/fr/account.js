export default {
  server: 'Serveur : %{serverUrl}',
  signOut: 'Se déconnecter',
  changePassword: 'Changer le mot de passe',
  currentPassword: 'Mot de passe actuel',
  newPassword: 'Nouveau mot de passe',
  otherDevices:
    'Vos autres appareils vous demanderont de vous reconnecter. Ils conservent le travail non envoyé.',
  passwordChanged: 'Votre mot de passe est changé',
  noPassword: 'Vous utilisez l’authentification unique : votre mot de passe n’est pas géré ici.',
  forgotPassword: 'Mot de passe oublié ?',
  resetTitle: 'Réinitialiser le mot de passe',
  resetHelp: 'Nous vous enverrons par e-mail un lien pour en choisir un nouveau.',
  sendLink: 'Envoyer le lien',
  linkSent:
    'Si %{email} a un compte avec mot de passe, un lien est en route. Il est valable une heure.',
  choosePassword: 'Choisissez un nouveau mot de passe',
  savePassword: 'Enregistrer et se connecter',
  backToSignIn: 'Retour à la connexion',
  singleSignOn: 'Authentification unique',
  continueWith: 'Continuer avec %{name}',
  emailed: 'Envoyée par e-mail',
  notEmailed: 'L’e-mail n’est pas parti. Transmettez ce lien vous-même.',
  usesCode:
    'Vous vous connectez avec un code. Si vous vous déconnectez, il vous en faudra un nouveau de votre chef de projet.',
};
