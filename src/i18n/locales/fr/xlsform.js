export default {
  problems: {
    notAWorkbook:
      'Ce fichier n’est pas un classeur Excel. Enregistrez le XLSForm en .xlsx ou .xls.',
    isAnXForm:
      'Ceci est un fichier XML. Importez le classeur XLSForm (.xlsx ou .xls) dont il est issu.',
    unreadableWorkbook:
      'Ce fichier ne peut pas être lu comme un classeur. Ouvrez-le dans un tableur et réenregistrez-le en .xlsx.',
    passwordProtected: 'Ce classeur a un mot de passe. Enregistrez une copie sans mot de passe.',
    noSurveySheet: 'Un XLSForm a une feuille nommée « survey ». Ce classeur contient : %{sheets}.',
    missingColumn: 'La feuille %{sheet} n’a pas de colonne « %{column} ».',
    noQuestions: 'La feuille survey ne contient aucune question.',
    unknownLanguage: 'Le classeur n’a pas la langue « %{language} ». Il contient : %{languages}.',
    workbookTooLarge:
      'Ce classeur demande plus que les %{limit} Mo de mémoire accordés à un import. Supprimez les feuilles, lignes et colonnes inutiles.',
    tooManyCells:
      'Ce classeur a plus de %{limit} cellules remplies. Supprimez les feuilles, lignes et colonnes inutiles.',
    workbookTooSlow:
      'Ce classeur a dépassé les %{limit} secondes accordées. Supprimez les feuilles, lignes et colonnes inutiles.',
    reportTooLong:
      'Plus de %{limit} lignes de ce classeur ne peuvent pas être reprises telles quelles.',
    converterBusy: 'De nombreux classeurs sont en cours de conversion. Réessayez dans une minute.',
    unfinishedDraft:
      'Corrigez les problèmes de ce brouillon avant de l’exporter, en commençant par « %{name} ».',
    cellTooLong:
      'La colonne %{column} de « %{name} » dépasse les %{limit} caractères d’une cellule.',

    notATable: 'Ce fichier n’est pas un tableau. Enregistrez-le en .xlsx, CSV ou GeoJSON.',
    emptyTable: 'Ce fichier ne contient aucune ligne.',
    notUtf8:
      'La ligne %{row} contient des lettres illisibles. Enregistrez le fichier en « CSV UTF-8 » ou en .xlsx.',
    unclosedQuote:
      'Un guillemet (") ouvre une cellule sans jamais la fermer. Enregistrez le fichier en .xlsx.',
    rowTooLong:
      'La ligne %{row} a plus de cellules qu’il n’y a d’en-têtes. Mettez entre guillemets la cellule qui contient le séparateur.',
    repeatedHeading: 'Deux colonnes portent l’en-tête « %{column} ». Renommez-en une.',
    tooManyTableRows: 'Une liste peut avoir au plus %{limit} lignes.',
    unclearDates:
      'Sous « %{column} », on ne sait pas où est le mois dans %{value}. Écrivez les dates comme 2025-01-31, ou enregistrez le fichier en .xlsx.',
    notGeoJson: 'Ce fichier ne peut pas être lu comme du GeoJSON. Il faut une FeatureCollection.',
    fileLacksColumn:
      'Le formulaire a besoin d’une colonne « %{column} » dans ce fichier. Il contient : %{columns}.',

    unsupportedType: 'Les questions de type « %{type} » ne sont pas prises en charge.',
    notAType: '« %{type} » n’est pas un type XLSForm.',
    noType: 'La ligne n’a pas de type.',
    choiceWithoutName: 'Le choix n’a pas de nom.',
    entities:
      'Un envoi crée ou modifie une seule entrée d’un seul registre, et aucune depuis une répétition. Cette liste reste inchangée.',
    encryption: 'Les envois ne sont pas chiffrés avec cette clé.',
    misspeltColumn:
      'Cette colonne a été ignorée. S’il s’agit de « %{column} », renommez-la et importez de nouveau.',
    repeatedColumn:
      'Deux colonnes portent cet en-tête. Quand les deux sont remplies, la première est retenue.',
    strayEnd: 'Cette ligne de fin ne ferme ni groupe ni répétition, et a été ignorée.',

    barcode: 'Le code est saisi, et non scanné.',
    soundDropped: 'Son fichier audio ou vidéo a été écarté.',
    choiceMediaDropped: 'Les sons et les vidéos des choix de cette liste ont été écartés.',
    unknownFunction: 'Sa valeur reste vide, car la fonction %{name}() n’existe pas ici : %{source}',
    searchUnread: 'Son search() n’a pas pu devenir une liste : la réponse est saisie en texte.',
    fixedChoices:
      'Elle ne propose que les lignes de %{file}. Ajoutez ses choix numérotés à ce fichier.',
    defaultDropped:
      'Elle commence vide, car sa valeur par défaut n’est pas une réponse possible : %{source}',
    settingDropped: 'Ce réglage est sans effet ici : %{source}',
    unclosedGroup: 'Il n’a pas de ligne de fin, et s’étend donc jusqu’à la fin du formulaire.',

    specialValue:
      '%{value} a été pris pour un code tel que « Ne sait pas » : les sommes et les moyennes l’ignorent.',
    pictureMissing: 'Ajoutez l’image %{file}. Le formulaire peut être publié sans elle.',
    inFormula: 'Dans « %{column} », au caractère %{position} : %{excerpt}',

    disabled: 'La ligne est marquée comme désactivée.',
    choiceWithoutList: 'Le choix n’appartient à aucune liste.',
    noStartPoint:
      'Aucune position n’est relevée en arrière-plan à l’ouverture. Ajoutez une question GPS s’il en faut une.',
    noChoiceLabels: 'Aucune colonne ne s’intitule « label » : chaque choix affiche donc son nom.',
    renamed:
      'Son nom est absent, réservé, répété ou n’est pas une clé valide. Sa clé est « %{key} ».',
    bareWord:
      '« %{word} » sous « %{column} » n’est ni yes, ni no, ni une formule, et compte donc comme vide.',
  },
  export: 'Exporter en XLSForm',
  exportUnsent:
    'Ce brouillon a des modifications qui ne sont pas encore sur le serveur. Exportez-le après leur envoi.',
  import: {
    title: 'Importer un XLSForm',
    explanation:
      'Choisissez un questionnaire conçu pour ODK ou KoboToolbox. Vous obtenez un brouillon avec ses calculs, ses répétitions, ses listes et ses langues, et un rapport de ce qui a été écarté ou modifié.',
    limits:
      'Un fichier .xlsx ou .xls de 10 Mo au plus. Ses listes et ses images vous sont demandées ensuite.',
    choose: 'Choisir un classeur',
    complete: 'Importé. Rien n’a été écarté ni modifié.',
  },
  effects: {
    all: 'Tout',
    mustFix: 'À corriger',
    toConfirm: 'À confirmer',
    changed: 'Modifiée',
    leftOut: 'Écartée',
    info: 'Remarque',
  },
  counts: {
    mustFix: { one: '%{count} ligne à corriger', other: '%{count} lignes à corriger' },
    toConfirm: { one: '%{count} ligne à confirmer', other: '%{count} lignes à confirmer' },
    info: { one: '%{count} remarque', other: '%{count} remarques' },
    changed: { one: '%{count} ligne modifiée', other: '%{count} lignes modifiées' },
    leftOut: { one: '%{count} ligne écartée', other: '%{count} lignes écartées' },
  },
  report: {
    title: 'Rapport d’import',
    bar: 'Rapport d’import : %{summary}',
    close: 'Fermer le rapport d’import',
    show: 'Lignes à afficher',
    place: '%{sheet}, ligne %{row}',
    aboutQuestion: 'Modifié à l’import :\n%{reasons}',
  },
  files: {
    title: 'Fichiers de ce formulaire',
    explanation:
      'Une liste peut être un fichier CSV, Excel ou GeoJSON, et une image un JPEG, PNG ou WebP. Le nom de votre fichier est sans importance.',
    missing: {
      one: 'Ajouter le fichier manquant %{name}',
      other: 'Ajouter %{count} fichiers manquants',
    },
    states: { list: 'Requis pour publier', picture: 'Facultatif', added: 'Ajouté' },
    usedBy: 'Pour « %{question} »',
    add: 'Ajouter',
    addNamed: 'Ajouter %{name}',
    replace: 'Remplacer',
    replaceNamed: 'Remplacer %{name}',
    rows: { one: '%{number} ligne', other: '%{number} lignes' },
    columns: { one: '%{number} colonne', other: '%{number} colonnes' },
    lacks: 'Le formulaire lit aussi ces colonnes, et les trouvera vides : %{columns}',
    later: 'Terminer plus tard',
  },
  amount: {
    taken: {
      one: '%{values} a été pris pour un code tel que « Ne sait pas » : les sommes et les moyennes l’ignorent.',
      other:
        '%{values} ont été pris pour des codes tels que « Ne sait pas » : les sommes et les moyennes les ignorent.',
    },
    make: '%{value} est une quantité',
    made: '%{value} compte comme une quantité',
  },
  mark: {
    short: 'Condition perdue',
    explanation:
      'Cette question a été importée comme facultative, car cette condition n’a pas pu être reprise en entier :\n%{source}',
    remove: 'Marquer comme vérifiée',
  },
  acknowledge: {
    differs: 'Le rapport d’import signale : %{summary}.',
    read: 'Lire le rapport',
    tick: 'J’ai lu le rapport d’import et j’accepte les différences',
    needed: 'Acceptez d’abord le rapport d’import.',
    notLoaded:
      'Le rapport d’import n’est pas encore chargé. Vérifiez votre connexion et réessayez.',
  },
};
