export default {
  flags: 'Signalements',
  anyFlag: 'Signalés',
  codes: {
    duplicate: 'Réponse en double',
    outlier: 'Nombre inhabituel',
    tooFast: 'Très rapide',
    sameSpot: 'Même endroit',
  },
  reasons: {
    duplicate: '« %{label} » devrait être unique, mais %{value} a été saisi %{count} fois.',
    outlier:
      '« %{label} » vaut %{value}. La plupart des réponses sont entre %{usualFrom} et %{usualTo}.',
    tooFast: 'L’entretien a duré %{took}. Avec %{answered} réponses, il dure d’ordinaire %{usual}.',
    sameSpot:
      'Cette personne a mené au moins %{count} entretiens à moins de %{metres} m d’ici et à moins d’une heure de celui-ci.',
  },
  dismiss: 'Écarter',
  dismissTitle: 'Écarter ce signalement',
  dismissHint: 'Dites ce que vous avez vérifié. La note reste avec l’envoi.',
  dismissedBy: 'Écarté par %{name} : %{note}',
  raise: 'Signaler de nouveau',
  seeOther: 'Voir l’autre',
  seeFlagged: { one: 'Voir %{count} envoi signalé', other: 'Voir %{count} envois signalés' },
  approveFlagged: 'Approuver des envois signalés ?',
  approveAnyway: 'Approuver quand même',
  unique: 'Devrait être unique',
  uniqueHint:
    'Les envois qui ont la même réponse, comme un numéro de ménage, sont signalés. Aucun n’est refusé.',
  measures: {
    total: 'Envois',
    duration: 'Durée médiane',
    rejected: 'Rejetés',
    flagged: 'Signalés',
    dontKnow: '« Ne sait pas »',
    lastSync: 'Dernière synchro',
  },
  byDay: 'Enquêteurs par jour',
  collector: 'Enquêteur',
  today: 'Ce jour',
  neverSynced: 'Aucune',
  sentNothing: 'Aucun envoi de : %{names}',
  nobody:
    'Personne n’a encore rien envoyé. Le personnel de terrain apparaît ici dès qu’il figure dans l’onglet Équipe.',
  target: {
    title: 'Échantillon visé',
    set: 'Fixer l’échantillon visé',
    change: 'Modifier la cible',
    reached: '%{done} sur %{target} (%{percent})',
    counts: 'Compte tous les envois non rejetés, quels que soient les filtres.',
    total: 'Envois au total',
    totalHint:
      'Laissez vide pour additionner les parts. Laissez tout vide pour ne fixer aucune cible.',
    by: 'Réparti par',
    overall: 'Sans répartition',
    whole: 'Saisissez un nombre entier',
  },
};
