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
  conditionInRows:
    '« %{question} » a une réponse par ligne. Testez une ligne, toutes, ou leur nombre.',

  tooManyLanguages: 'Un formulaire compte au plus %{limit} langues.',
  unknownProperty:
    'Le format des formulaires n’a pas de réglage « %{property} » : il est sans effet.',
  tooManyPhotosInRows:
    'Un envoi contient %{limit} photos. Limitez le nombre de lignes, ou rendez cette photo facultative.',
  sectionTooDeep: 'Une section ne peut ni se contenir elle-même, ni dépasser %{limit} niveaux.',
  repeatTooDeep: 'Les répétitions s’imbriquent sur %{limit} niveaux au plus.',
  boundAboveRows: 'Une répétition compte au plus %{limit} lignes.',
  latestDatePassed: 'La première date est aujourd’hui, mais la dernière (%{max}) est passée.',
  unclearLanguages: 'Chaque langue doit avoir son propre nom.',
  defaultWrongType: 'La valeur par défaut ne convient pas à ce type de question.',
  triggerFieldMissing: 'Choisissez la question dont le changement remplit cette réponse.',
  quoteUnknownKey: 'Le texte cite « %{key} », qui n’est pas dans le formulaire.',

  listTooLong: 'La liste « %{list} » dépasse %{limit} lignes.',
  unknownList: 'Le formulaire n’a pas de liste « %{list} ».',
  duplicateList: 'Deux listes s’appellent « %{list} ».',
  emptyList: 'La liste « %{list} » est vide.',
  listFileMissing: 'Ajoutez le fichier %{file}, qui contient la liste « %{list} ».',
  listLacksColumn: 'La liste « %{list} » n’a pas de colonne « %{column} ».',
  invalidRegister: 'Choisissez le registre dans lequel ce formulaire enregistre.',
  entryNotChosen: 'Il faut une question qui désigne l’entrée concernée.',
  entryUnlabelled: 'Choisissez les réponses qui nomment une nouvelle entrée.',
  invalidProperty:
    '« %{property} » ne peut pas nommer une propriété. Utilisez des lettres, des chiffres et « _ », mais ni « name » ni « label ».',
  savedFromRows: 'Une question répétée ne peut pas être enregistrée dans le registre.',
  choicesNotFromRows: 'Les choix ne peuvent venir que d’une question répétée.',

  formulaUnexpected: 'La formule est illisible à « %{found} ».',
  formulaUnfinished: 'La formule s’arrête trop tôt. Il manque une valeur ou une parenthèse.',
  formulaOpenQuote: 'Un guillemet de la formule n’est pas fermé.',
  formulaTooLong: 'La formule est trop longue ou trop imbriquée. Divisez-la en plusieurs calculs.',
  formulaUnknownKey: 'La formule utilise « %{key} », qui n’est pas dans le formulaire.',
  formulaUnknownFunction: 'La fonction « %{name} » n’existe pas.',
  formulaTooFewArguments: '%{name}() attend plus de valeurs : au moins %{limit}.',
  formulaTooManyArguments: '%{name}() a trop de valeurs : au plus %{limit}.',
  formulaBadPattern: 'Le motif de regex() est illisible.',
  formulaTooCostly:
    'La formule parcourt une longue liste dans une autre recherche, ce qui serait trop long.',
  formulaLoop: 'Ces éléments dépendent les uns des autres en boucle : %{questions}.',
};
