export default {
  title: 'Déposer du travail non envoyé',
  about:
    'Un appareil qui ne peut pas envoyer peut exporter son travail : touchez le nuage, puis « Exporter le travail non envoyé ». Choisissez ce fichier ici. Les fiches gardent leur auteur, et ne comptent pas deux fois si l’appareil les envoie plus tard.',
  choose: 'Choisir un fichier',
  chooseAnother: 'Choisir un autre fichier',
  notARescueFile:
    'Ce n’est pas un export de travail non envoyé de Fieldframe, ou il est incomplet.',
  saved: 'Exporté le %{time}',
  empty: 'Ce fichier ne contient aucune fiche soumise.',
  leftOut: {
    one: '1 brouillon ou autre modification n’est pas lu, et reste sur l’appareil.',
    other:
      '%{count} brouillons ou autres modifications ne sont pas lus, et restent sur l’appareil.',
  },
  deliver: { one: 'Déposer 1 fiche', other: 'Déposer %{count} fiches' },
  progress: 'Fiches déposées',
  done: '%{done} sur %{total} sur le serveur',
  outcome: {
    delivered: 'Déposée',
    repeated: 'Déjà sur le serveur',
    refused: 'Non acceptée',
  },
  photoMissing: 'Une photo de cette fiche n’est pas dans le fichier.',
  deliveredBy: 'Déposée depuis un fichier par %{name}',
  withoutPhoto: 'Déposer sans elle',
};
