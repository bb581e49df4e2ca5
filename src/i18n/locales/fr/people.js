export default {
  switch: 'Changer de personne',
  who: 'Qui utilise ce téléphone ?',
  add: 'Ajouter une personne',
  expired: 'Doit se reconnecter pour envoyer',
  sharing:
    'Plusieurs personnes peuvent rester connectées sur ce téléphone et se relayer sans réseau. Les envois de chacune partent, peu importe qui l’utilise.',
  signedInAlready: '%{name} utilise ce téléphone et doit d’abord choisir un code PIN.',
  choosePin: 'Choisissez votre PIN',
  chooseHint: 'Choisissez 4 chiffres. Ils ouvrent votre travail sur ce téléphone.',
  repeatHint: 'Saisissez de nouveau ces 4 chiffres.',
  newPin: 'Nouveau PIN',
  samePin: 'Confirmer le PIN',
  pinsDiffer: 'Les deux saisies sont différentes. Recommencez.',
  enterPin: 'Saisissez votre PIN',
  pin: 'PIN',
  pinHint: 'Saisissez vos 4 chiffres.',
  wrongPin: {
    one: 'Ce n’est pas le bon PIN (1 essai manqué).',
    other: 'Ce n’est pas le bon PIN (%{count} essais manqués).',
  },
  wait: {
    one: 'Trop d’essais. Patientez 1 seconde. Rien n’est supprimé.',
    other: 'Trop d’essais. Patientez %{count} secondes. Rien n’est supprimé.',
  },
  forgot: 'PIN oublié ?',
  forgotMeans:
    'Reconnectez-vous avec votre mot de passe ou un nouveau code de votre chef de projet, puis choisissez un nouveau PIN. Il faut du réseau. Votre travail reste sur ce téléphone.',
  forgotAction: 'Se reconnecter',
  remove: 'Retirer de ce téléphone',
  removeMeans:
    '%{name} devra se reconnecter pour utiliser ce téléphone. Ses brouillons sont gardés d’ici là.',
  removeAction: 'Retirer',
  needsSignIn:
    'Ce téléphone n’a pas de PIN pour cette personne. Connectez-vous avec un code ou un mot de passe.',
  signInLater:
    'Sans réseau, continuez la collecte. Vos envois attendent ici jusqu’à votre reconnexion.',
  goOnAs: 'Continuer en tant que %{name}',
  backToPeople: 'Personnes sur ce téléphone',
};
