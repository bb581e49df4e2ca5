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
    notGeoJson: 'Ce fichier ne peut pas être lu comme du GeoJSON. Il faut une FeatureCollection.',
    fileLacksColumn:
      'Le formulaire a besoin d’une colonne « %{column} » dans ce fichier. Il contient : %{columns}.',

    calculation: 'Les calculs ne sont pas pris en charge.',
    metadata: '« %{type} » n’est pas enregistré. Chaque envoi a sa propre date et son auteur.',
    unsupportedType: 'Les questions de type « %{type} » ne sont pas prises en charge.',
    notAType: '« %{type} » n’est pas un type XLSForm.',
    noType: 'La ligne n’a pas de type.',
    repeat: 'Les répétitions ne sont pas prises en charge.',
    inRepeat:
      'Elle est dans la répétition « %{name} », et les répétitions ne sont pas prises en charge.',
    disabled: 'La ligne est marquée comme désactivée.',
    neverShown: 'Sa condition est toujours fausse, elle n’était donc jamais posée : %{source}',
    missingList: 'La feuille choices n’a pas de liste « %{list} ».',
    emptyNote: 'La note n’a pas de texte.',
    choiceWithoutName: 'Le choix n’a pas de nom.',
    choiceWithoutList: 'Le choix n’appartient à aucune liste.',
    otherLanguages: 'Seule la langue %{language} a été importée. Écartées : %{languages}.',
    entities:
      'Les entités ne sont pas prises en charge : les envois n’en créent ni n’en modifient.',
    encryption: 'Les envois ne sont pas chiffrés avec cette clé.',
    misspeltColumn:
      'Cette colonne a été ignorée. S’il s’agit de « %{column} », renommez-la et importez de nouveau.',
    repeatedColumn:
      'Deux colonnes portent cet en-tête. Quand les deux sont remplies, la première est retenue.',

    conditionDropped:
      'Sa condition n’a pas pu être reprise : elle est facultative et toujours affichée. Condition : %{source}',
    conditionWeakened:
      'Une partie de sa condition n’a pas pu être reprise : elle est facultative et affichée plus souvent. Condition : %{source}',
    groupCondition:
      'La condition du groupe n’a pas pu être reprise en entier : ses questions sont facultatives et affichées plus souvent. Condition : %{source}',
    inWeakenedGroup:
      'Elle est facultative, car la condition de son groupe « %{name} » n’a pas pu être reprise.',
    constraintDropped:
      'Sa contrainte n’a pas pu être reprise, elle accepte donc plus de réponses : %{source}',
    constraintWeakened:
      'Une partie de sa contrainte n’a pas pu être reprise, elle accepte donc plus de réponses : %{source}',
    checkSkipped:
      'La comparaison avec « %{name} » est ignorée quand cette réponse est vide, masquée ou une valeur spéciale.',
    requiredDropped: 'Elle est facultative. Elle n’était obligatoire que si : %{source}',
    requiredNote:
      'Une note ne peut pas être obligatoire : elle ne bloque plus l’envoi du formulaire.',
    tooManyPhotos:
      'Un envoi contient %{limit} photos en tout, et cette question vient après. Elle est facultative.',
    changedToText:
      'Les questions de type « %{type} » ne sont pas prises en charge. La réponse est saisie comme texte.',
    changedToDate: 'Elle demande une date, sans l’heure.',
    changedToNote: 'On ne pouvait pas y répondre : c’est désormais une note.',
    externalChoices:
      'Ses choix ne sont pas dans la feuille choices : la réponse est saisie comme texte.',
    choiceFilter:
      'Les choix ne peuvent pas être filtrés et sont tous proposés. Le filtre était : %{source}',
    repeatedChoice:
      'Un choix précédent de la liste porte ce nom : les deux forment une seule option.',
    defaultDropped: 'Elle est vide au départ. Sa valeur initiale était : %{source}',
    readOnlyDropped: 'On peut toujours y répondre. Elle était en lecture seule si : %{source}',
    settingDropped: 'Ce réglage est sans effet ici : %{source}',
    mediaDropped: 'Son image, son audio ou sa vidéo a été écarté.',
    choiceMediaDropped: 'Les images, sons ou vidéos de ses choix ont été écartés.',
    guidanceDropped: 'Sa consigne (guidance_hint) a été écartée.',
    groupHintDropped: 'Les sections n’ont pas de texte d’aide : celui-ci a été écarté.',
    referenceInText:
      'Un texte ne peut pas afficher d’autres réponses. Reformulez-le là où figure %{names}.',
    untranslated:
      'Une partie de son texte n’existe pas en %{language} et figure dans une autre langue.',
    noLabel: 'Elle n’a pas de libellé : son nom en tient lieu.',
    renamed:
      'Son nom est absent, réservé, répété ou n’est pas une clé valide. Sa clé est « %{key} ».',
    unclosedGroup: 'Il n’a pas de ligne de fin et s’étend donc jusqu’au bout du formulaire.',
    strayEnd: 'Cette ligne de fin ne ferme aucun groupe ni aucune répétition et a été ignorée.',

    syntax: 'L’expression est mal formée.',
    neverTrue:
      'Aucune réponse ne peut la rendre vraie. Elle cite peut-être un choix absent de la liste.',
    tooComplex: 'Elle est trop longue ou trop imbriquée.',
    unknownName: 'Le formulaire n’a pas de question « %{name} ».',
    laterQuestion: 'Elle utilise « %{name} », qui n’a pas encore été posée à ce stade.',
    leftOutQuestion: 'Elle utilise « %{name} », qui a été écartée ou a changé de type.',
    self: 'Elle utilise la réponse à la question elle-même.',
    function: 'Elle utilise %{name}() d’une manière non prise en charge.',
    arithmetic: 'Elle fait des calculs sur les réponses.',
    lookup: 'Elle consulte d’autres données.',
    comparison: 'Elle fait une comparaison que « %{name} » ne permet pas.',
    size: 'Elle utilise la longueur ou le nombre de choix de « %{name} ».',
    today: 'Elle compare à la date du jour, ce que seules les bornes d’une date peuvent faire.',
  },
  export: 'Exporter en XLSForm',
  exportUnsent:
    'Ce brouillon a des modifications qui ne sont pas encore sur le serveur. Exportez-le après leur envoi.',
  import: {
    title: 'Importer un XLSForm',
    explanation:
      'Choisissez un questionnaire conçu pour ODK ou KoboToolbox. Vous obtenez un brouillon, avec un rapport de tout ce qui a été écarté ou modifié.',
    limits:
      'Un fichier .xlsx ou .xls de 10 Mo au plus. Les calculs, les répétitions et les filtres de choix ne sont pas repris.',
    choose: 'Choisir un classeur',
    chooseAnother: 'Choisir un autre classeur',
    severalLanguages:
      'Un formulaire a une seule langue, et « %{name} » en a plusieurs. Choisissez celle à importer.',
    language: 'Langue',
    unnamedLanguage: 'Langue principale',
    action: 'Importer',
    complete: 'Importé. Rien n’a été écarté ni modifié.',
  },
  effects: { all: 'Tout', mustFix: 'À corriger', changed: 'Modifiée', leftOut: 'Écartée' },
  counts: {
    mustFix: { one: '%{count} ligne à corriger', other: '%{count} lignes à corriger' },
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
  mark: {
    short: 'Condition perdue',
    explanation:
      'Cette question a été importée comme facultative, car cette condition n’a pas pu être reprise en entier :\n%{source}',
    remove: 'Marquer comme vérifiée',
  },
  acknowledge: {
    differs: 'Ce formulaire diffère de son classeur : %{summary}.',
    read: 'Lire le rapport',
    tick: 'J’ai lu le rapport d’import et j’accepte les différences',
    needed: 'Acceptez d’abord le rapport d’import.',
    notLoaded:
      'Le rapport d’import n’est pas encore chargé. Vérifiez votre connexion et réessayez.',
  },
};
