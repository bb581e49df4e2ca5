export default {
  title: 'Déposer des envois',
  about:
    'Un appareil qui ne peut pas envoyer peut exporter son travail : touchez le nuage, puis « Exporter le travail non envoyé ». Choisissez ce fichier ici. Les envois gardent leur auteur, et ne comptent pas deux fois si l’appareil les transmet plus tard.',
  choose: 'Choisir un fichier',
  chooseAnother: 'Choisir un autre fichier',
  notARescueFile:
    'Ce n’est pas un export de travail non envoyé de Fieldframe, ou il est incomplet.',
  saved: 'Exporté le %{time}',
  empty: 'Ce fichier ne contient aucun envoi.',
  leftOut: {
    one: '1 brouillon ou autre modification n’est pas lu, et reste sur l’appareil.',
    other:
      '%{count} brouillons ou autres modifications ne sont pas lus, et restent sur l’appareil.',
  },
  deliver: { one: 'Déposer 1 envoi', other: 'Déposer %{count} envois' },
  progress: 'Envois déposés',
  done: '%{done} sur %{total} sur le serveur',
  outcome: {
    delivered: 'Déposé',
    repeated: 'Déjà sur le serveur',
    refused: 'Non accepté',
  },
  photoMissing: 'Une photo de cet envoi n’est pas dans le fichier.',
  deliveredBy: 'Déposé depuis un fichier par %{name}',
  withoutPhoto: 'Déposer sans elle',
};
