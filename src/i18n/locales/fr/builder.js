import content from './builderContent';
import editing from './builderEditing';
import logic from './builderLogic';
import problems from './builderProblems';
import recipes from './builderRecipes';

export default {
  ...content,
  ...editing,
  ...logic,
  ...recipes,
  title: 'Éditeur de formulaire',
  formName: 'Nom du formulaire',
  thisForm: 'Ce formulaire',
  wholeForm: 'Tout le formulaire',
  duplicate: 'Dupliquer',
  undo: 'Annuler la modification',
  redo: 'Rétablir',
  problemCount: { one: '%{count} problème', other: '%{count} problèmes' },
  version: {
    plain: 'Version %{version}',
    draft: 'Version %{version} en brouillon',
    published: 'Version %{version} publiée',
  },
  list: {
    search: 'Chercher un formulaire',
    new: 'Nouveau formulaire',
    empty: 'Aucun formulaire à remplir. Ils apparaissent ici dès qu’un chef de projet les publie.',
    emptyForManager: 'Aucun formulaire – créez-en un',
    fill: 'Remplir',
    fillNamed: 'Remplir %{name}',
    retired: 'Retiré',
    reopen: 'Rouvrir',
    duplicateTitle: 'Dupliquer le formulaire',
    copyName: 'Copie de %{name}',
  },
  retire: {
    title: 'Retirer « %{name} » ?',
    message:
      'Plus personne ne pourra le commencer. Les envois déjà commencés ou en attente restent acceptés, et vous pourrez le rouvrir.',
    action: 'Retirer',
  },
  discardDraft: {
    title: 'Abandonner le brouillon de « %{name} » ?',
    message:
      'Toutes les modifications depuis la version %{version} seront perdues, sans retour possible.',
    action: 'Abandonner le brouillon',
  },
  deleteForm: {
    title: 'Supprimer « %{name} » ?',
    message: 'Il n’a jamais été publié et n’a donc aucun envoi. La suppression est définitive.',
    action: 'Supprimer le formulaire',
  },
  save: {
    saved: 'Enregistré',
    saving: 'En cours…',
    onDevice: 'Enregistré sur cet appareil',
    wouldBeLost:
      'Vos dernières modifications n’ont pas pu être enregistrées et seront perdues si vous quittez.',
    failed: 'Non enregistré. %{reason}',
  },
  preview: {
    title: 'Aperçu',
    hide: 'Masquer l’aperçu',
    storesNothing: 'Aperçu – les réponses ne sont pas gardées',
    value: 'Dans l’aperçu : %{value}',
  },
  publish: {
    open: 'Publier',
    title: 'Publier ce formulaire ?',
    action: 'Publier la version %{version}',
    explanation: {
      one: 'Les agents de terrain recevront sa question à leur prochaine connexion. Une version publiée ne change plus ; la modifier ouvre la suivante.',
      other:
        'Les agents de terrain recevront ses %{count} questions à leur prochaine connexion. Une version publiée ne change plus ; la modifier ouvre la suivante.',
    },
    nothingNew:
      'Il n’y a rien de nouveau à publier. Votre première modification ouvre la version suivante.',
    notYet: 'Publication impossible pour l’instant',
    blocked: {
      one: 'Corrigez d’abord ce problème.',
      other: 'Corrigez d’abord ces %{count} problèmes.',
    },
    retired: 'Ce formulaire est retiré. Personne ne peut le remplir avant sa réouverture.',
    untranslated: {
      one: '%{language} : 1 texte non traduit s’affichera en %{first}.',
      other: '%{language} : %{count} textes non traduits s’afficheront en %{first}.',
    },
    notOnServer:
      'La publication demande une connexion. Votre brouillon est enregistré sur cet appareil : réessayez une fois qu’il est envoyé.',
    done: 'La version %{version} est publiée',
    indicatorLosesField:
      'L’indicateur « %{name} » lit la question de clé « %{key} », absente de cette version. Les nouveaux envois ne l’alimenteront plus.',
    indicatorsUnknown:
      'Les indicateurs n’ont pas pu être chargés : impossible de savoir si l’un d’eux lit une question supprimée.',
    indicatorFieldMoves:
      'L’indicateur « %{name} » lit la question de clé « %{key} », que cette version fait entrer dans une section répétée ou en sortir. Vérifiez comment il compte les nouveaux envois.',
  },
  changes: {
    since: 'Modifications depuis la version %{version}',
    none: 'Rien n’a changé.',
    more: 'Afficher la suite (%{count})',
    added: {
      question: 'Question ajoutée',
      section: 'Section ajoutée',
      list: 'Liste ajoutée',
    },
    removed: {
      question: 'Question supprimée',
      section: 'Section supprimée',
      list: 'Liste supprimée',
    },
    changed: {
      question: 'Modifié : %{parts}',
      section: 'Section modifiée : %{parts}',
      form: 'Formulaire modifié : %{parts}',
      list: 'Liste modifiée : %{parts}',
    },
    was: 'Avant : « %{label} »',
    addedOptions: 'Options ajoutées (%{total}) : %{names}',
    removedOptions: 'Options supprimées (%{total}) : %{names}',
    parts: {
      label: 'libellé',
      type: 'type',
      hint: 'aide',
      required: 'obligation',
      bounds: 'limites',
      specialValues: 'valeurs spéciales',
      options: 'options',
      section: 'section',
      showIf: 'condition d’affichage',
      checks: 'contrôles',
      position: 'position',
      source: 'origine des options',
      repeat: 'lignes',
      formula: 'calcul',
      default: 'réponse de départ',
      readOnly: 'lecture seule',
      trigger: 'déclencheur',
      guidance: 'consignes',
      picture: 'image',
      appearance: 'présentation',
      languages: 'langues',
      recordName: 'nom des envois',
      register: 'registre',
      size: 'contenu',
      translations: 'traductions',
      other: 'autres réglages',
    },
    before: 'Avant – %{text}',
    after: 'Maintenant – %{text}',
    reworded: '« %{before} » devient « %{after} »',
    rewordedOptions: 'Options reformulées (%{total}) : %{names}',
  },
  history: {
    title: 'Historique des versions',
    empty: 'Aucune version n’a encore été publiée.',
    version: 'Version',
    entry: 'Version %{version} – %{date}, %{name}',
    view: 'Affichage',
    views: {
      questions: 'Questions',
      changes: 'Modifications',
      preview: 'Aperçu',
    },
    setting: '%{name} : %{value}',
  },
  shortcuts: {
    title: 'Raccourcis clavier',
    next: 'Option ou question suivante. Dans une option vide, termine la liste.',
    add: 'Nouvelle question, où que soit le curseur',
    type: 'Type : %{types}',
    required: 'Obligatoire ou non',
    duplicate: 'Dupliquer',
    select: 'Aller à la question précédente ou suivante',
    move: 'Monter ou descendre la question',
    undo: 'Annuler, rétablir',
  },
  sync: {
    create: 'Nouveau formulaire : %{name}',
    saveDraft: 'Brouillon du formulaire %{name}',
    discardDraft: 'Abandon du brouillon de %{name}',
    retire: 'Retrait du formulaire %{name}',
    reopen: 'Réouverture du formulaire %{name}',
  },
  problems: {
    ...problems,
    recipeUnfinished:
      'Le calcul n’est pas terminé, ou utilise une question qui n’est plus dans le formulaire.',
    rowCountMissing: 'Choisissez la question qui donne le nombre de lignes.',
    recipeInRows:
      '« %{question} » a une réponse par ligne. Utilisez un décompte ou un total sur des lignes, ou placez ceci dans la section répétée.',
  },
  andMore: 'et %{count} de plus',
  backToQuestions: 'Retour aux questions',
  views: {
    questions: 'Questions',
    lists: 'Listes',
    languages: 'Langues',
  },
  notDiscarded: {
    title: '« %{name} » a été laissé tel quel',
    saved: 'Quelqu’un l’a modifié depuis le chargement de votre écran.',
    published: 'Quelqu’un l’a publié entre-temps, en version %{version}.',
    size: {
      one: 'Il compte maintenant %{count} question.',
      other: 'Il compte maintenant %{count} questions.',
    },
    action: 'Voir sa version',
  },
};
