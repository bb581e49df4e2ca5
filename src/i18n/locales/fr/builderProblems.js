export default {
  malformed: 'Le réglage « %{property} » contient une valeur du mauvais type.',
  unknownType: 'Le type doit être l’un de ceux-ci : %{types}.',
  tooManyFields: 'Un formulaire compte au plus %{limit} questions.',
  tooManySections: 'Un formulaire compte au plus %{limit} sections.',
  tooManyOptions: 'Une question compte au plus %{limit} options.',
  formTooLarge: 'Un formulaire occupe au plus %{limit} Mo.',
  conditionTooDeep: 'Les conditions s’imbriquent sur %{limit} niveaux au plus.',

  noFields: 'Ajoutez au moins une question.',
  blankLabel: 'Le libellé est vide.',
  blankSectionTitle: 'La section n’a pas de titre.',
  invalidKey:
    'Une clé commence par une lettre ou _, et compte au plus %{limit} lettres, chiffres, _, - ou . sans espace.',
  duplicateKey: 'La clé « %{key} » est utilisée plusieurs fois.',
  reservedKey: 'La clé « %{key} » est réservée. Choisissez-en une autre.',
  typeChanged:
    'La clé « %{key} » a été publiée avec le type %{type}. Gardez ce type ou prenez une nouvelle clé.',
  unknownSection: 'Le formulaire n’a pas de section « %{section} ».',
  sectionSplit: 'Les questions de la section « %{section} » doivent se suivre.',
  tooManyRequiredPhotos: 'Le formulaire exige plus que les %{limit} photos permises par envoi.',

  noOptions: 'Ajoutez au moins une option.',
  blankOption: 'L’option %{position} est vide.',
  repeatedOptions: 'Options en double (%{total}) : %{values}',

  boundNotNumber: 'Le minimum et le maximum doivent être des nombres.',
  boundNotDate: 'Chaque limite doit être une date ou « aujourd’hui ».',
  boundNotCount: 'Le minimum doit être un entier à partir de 0, et le maximum à partir de 1.',
  boundAbovePhotos: 'Un envoi contient au plus %{limit} photos.',
  minAboveLength: 'Une réponse contient au plus %{limit} caractères.',
  minAboveOptions: 'Le minimum dépasse le nombre d’options.',
  minAboveMax: 'Le minimum (%{min}) dépasse le maximum (%{max}).',
  noWholeNumber: 'Aucun nombre entier ne se trouve entre %{min} et %{max}.',

  specialIncomplete: 'Chaque valeur spéciale demande un nombre et un libellé.',
  specialRepeated: 'La valeur spéciale %{value} est en double.',
  specialInsideRange:
    'La valeur spéciale %{value} pourrait être une vraie réponse. Fixez un minimum ou un maximum qui l’exclut.',

  conditionIncomplete: 'Une condition est inachevée.',
  conditionFieldMissing: 'Une condition utilise une question absente du formulaire.',
  conditionFieldLater: 'Une condition utilise « %{question} », qui n’a pas encore été posée.',
  conditionWrongType: 'Une condition ne convient pas au type de « %{question} ».',
  conditionOptionMissing: 'Une condition utilise une option que « %{question} » n’a pas.',
  blankCheckMessage: 'Un contrôle demande un message qui dit quoi corriger.',
};
