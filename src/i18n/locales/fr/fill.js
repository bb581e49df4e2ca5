import problems from './answerProblems';

export default {
  problems,

  required: 'obligatoire',
  clearAnswer: 'Effacer la réponse : %{label}',
  noAnswer: 'Sans réponse',

  next: 'Suivant',
  previous: 'Précédent',
  review: 'Vérifier',
  submit: 'Envoyer',
  pageOf: 'Page %{number} sur %{total}',
  page: 'Page %{number}',
  partOf: '%{title} (%{part}/%{parts})',
  pages: 'Aller à une page',
  progress: 'Questions renseignées',
  answeredOf: 'Réponses : %{answered} sur %{total}',
  toFix: { one: '%{count} réponse à corriger', other: '%{count} réponses à corriger' },
  backToSummary: 'Revenir au résumé',
  checkAnswers: 'Vérifiez vos réponses',
  tapToChange: 'Touchez une réponse pour la modifier.',
  noQuestions: 'Ce formulaire n’a aucune question à afficher.',

  savedAsYouGo: 'Réponses gardées au fil de la saisie',
  saving: 'Enregistrement…',
  draftSaved: 'Brouillon enregistré',
  notSaved: 'Non enregistré',
  saveFailed: 'Vos dernières réponses ne sont pas enregistrées. Gardez ce formulaire ouvert.',
  leaveUnsaved: 'Quitter sans enregistrer ?',
  leaveUnsavedMessage: 'Vos dernières réponses n’ont pas pu être enregistrées et seront perdues.',
  leave: 'Quitter',
  draftGone: 'Ce brouillon a été envoyé ou supprimé.',
  openNewer: 'Ouvrir les réponses récentes',
  retired: 'Ce formulaire a été retiré et ne prend plus de nouvelles réponses.',
  notPublished: 'Ce formulaire n’est pas encore publié.',
  startNew: 'En commencer un nouveau',
  rejectedBecause: 'Rejeté : %{reason}',
  refusedBecause: 'Non accepté : %{reason}',

  saved: 'Enregistré',
  savedWaiting: 'La fiche est en sécurité sur cet appareil et partira dès qu’il y aura du réseau.',
  savedSent: 'La fiche est arrivée sur le serveur.',
  savedRefused:
    'La fiche est en sécurité sur cet appareil, mais n’a pas pu partir telle quelle. Voir Mes envois.',
  fillAnother: 'En remplir un autre',

  previewHides:
    'La question choisie s’affiche quand les réponses données ici remplissent sa condition.',
  previewPassed: 'Ces réponses seraient acceptées. Rien n’a été enregistré.',
  startAgain: 'Recommencer',

  number: { range: 'De %{min} à %{max}', changeSign: 'Changer le signe' },

  choice: {
    allThatApply: 'Plusieurs réponses possibles.',
    searchAmong: 'Chercher parmi %{total} options',
  },

  date: {
    placeholder: 'Jour, mois, année',
    calendarFor: 'Calendrier : %{label}',
    clockFor: 'Horloge : %{label}',
    today: 'Aujourd’hui',
  },

  gps: {
    get: 'Relever la position',
    again: 'Relever à nouveau',
    title: 'Recherche de votre position',
    metres: '%{metres} m',
    accuracy: 'Précision %{metres} m',
    unknownAccuracy: 'Précision inconnue',
    elapsed: 'Recherche depuis %{time}',
    noFix: 'Pas encore de position. Restez immobile, à ciel ouvert.',
    good: 'Précision suffisante. Attendez un peu pour l’améliorer.',
    poor: 'Pas encore assez précis : il faut %{max} m ou mieux. Éloignez-vous des murs et des arbres.',
    accept: 'Utiliser cette position',
    acceptLow: 'Accepter une précision faible',
    lowAccuracy: 'Précision faible',
    mocked: 'Position simulée',
    denied: 'Localisation nécessaire – activez-la dans les paramètres',
    approximate:
      'Seule la position approximative est autorisée. Activez la position exacte dans les paramètres.',
    off: 'La localisation est désactivée ou indisponible. Activez-la, puis réessayez.',
    insecure:
      'Les navigateurs ne donnent la position qu’aux adresses https. Demandez-en une à votre administrateur.',
    clear: 'Effacer cette position ?',
    clearMessage: 'Pour la retrouver, il faudra vous tenir au même endroit.',
  },

  photo: {
    take: 'Prendre une photo',
    takeAnother: 'Prendre une autre photo',
    retake: 'Reprendre',
    numbered: 'Photo %{number}',
    count: { one: '%{count} photo', other: '%{count} photos' },
    missing: 'Photo introuvable',
    notLoaded: 'Non chargée',
    full: 'Un envoi contient au plus %{max} photos en tout.',
    denied: 'Appareil photo nécessaire – activez-le dans les paramètres',
    unavailable: 'L’appareil photo n’a pas pu s’ouvrir.',
    unreadable:
      'Ce fichier n’est pas une photo lisible ici. Prenez une photo ou choisissez un JPEG.',
    notSaved: 'La photo n’a pas pu être enregistrée. Libérez de la place, puis reprenez-la.',
    interrupted:
      'L’application s’est fermée pendant la prise de photo. Vos réponses sont conservées.',
    remove: { one: 'Retirer cette photo ?', other: 'Retirer ces %{count} photos ?' },
    removeMessage: 'Cette action est définitive.',
  },

  openSettings: 'Ouvrir les paramètres',
  browserSettings:
    'Donnez l’autorisation à ce site avec l’icône près de l’adresse, puis réessayez.',
  tryAgain: 'Réessayer',

  mine: {
    empty: 'Rien pour l’instant. Les formulaires que vous remplissez apparaissent ici.',
    toForms: 'Aller aux formulaires',
    toCorrect: 'À corriger',
    drafts: 'Brouillons',
    correct: 'Corriger et renvoyer',
    correction: 'Correction',
    resume: 'Reprendre un brouillon',
    allDrafts: 'Voir les %{total} brouillons',
    discard: 'Supprimer le brouillon : %{name}',
    discardTitle: 'Supprimer ce brouillon ?',
    discardMessage: 'Les réponses et les photos de « %{name} » seront supprimées.',
    unreadable: 'Brouillon endommagé',
    unreadableHint:
      'Il ne peut pas être ouvert, mais reste sur cet appareil jusqu’à sa suppression.',
  },
};
