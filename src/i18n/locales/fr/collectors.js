export default {
  collector: 'Enquêteur',
  title: 'Enquêteurs',
  about:
    'Les enquêteurs n’ont besoin ni d’e-mail ni de mot de passe. Chacun se connecte en scannant une carte imprimée.',
  add: 'Ajouter des enquêteurs',
  names: 'Noms',
  namesHint: 'Un par ligne. Vous pouvez coller une colonne d’un tableur.',
  namesNeeded: 'Saisissez au moins un nom',
  tooMany: 'Ajoutez au plus %{max} enquêteurs à la fois',
  tooLong: 'C’est trop long pour un seul nom : « %{start}… »',
  repeated:
    'Deux personnes auraient le même nom : %{names}. Ajoutez une initiale ou un village pour distinguer leurs envois.',
  makeCards: 'Créer les cartes',
  counted: { one: '%{count} nom', other: '%{count} noms' },
  signedInOf: 'Connectés : %{signedIn} sur %{total}',
  unusedCards: {
    one: 'Afficher %{count} carte inutilisée',
    other: 'Afficher %{count} cartes inutilisées',
  },
  renewExpired: {
    one: 'Remplacer %{count} code expiré',
    other: 'Remplacer %{count} codes expirés',
  },
  status: {
    synced: 'Synchronisé %{age}',
    signedIn: 'Connecté',
    waiting: 'Pas encore connecté',
    expired: 'Code expiré',
    signedOut: 'Déconnecté',
  },
  showCard: 'Afficher la carte',
  newCode: 'Nouveau code',
  replaceCode: 'Remplacer le code de %{name} ?',
  replaceCodeMessage: 'Sa carte inutilisée cessera de fonctionner.',
  signOut: 'Déconnecter de tous les téléphones',
  signOutTitle: 'Déconnecter %{name} de tous les téléphones ?',
  signOutMessage:
    'À faire si un téléphone est perdu. Il lui faudra un nouveau code. Le travail non envoyé reste sur le téléphone, et partira si cette personne s’y reconnecte.',
  cards: { one: 'Carte de connexion', other: '%{count} cartes de connexion' },
  handOut:
    'Remettez à chaque personne sa propre carte. Le premier à utiliser une carte est connecté sous ce nom.',
  localAddress:
    'Ces cartes mènent à %{address}, que les téléphones ne peuvent pas joindre. Ouvrez Fieldframe à l’adresse qu’utilise votre équipe, et imprimez-les de là.',
  print: 'Imprimer les cartes',
  share: 'Partager les cartes à imprimer',
  qrCode: 'Code QR de %{name}',
  scan: 'Scannez avec l’appareil photo, ou ouvrez %{address} et saisissez ce code :',
  until: 'Ne sert qu’une fois, jusqu’au %{date}',
};
