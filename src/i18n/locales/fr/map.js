export default {
  notRejected: 'Non rejetés',
  showMap: 'Afficher la carte',
  showList: 'Afficher en liste',
  point: 'Ouvrir cet envoi',
  pointCount: '%{count} envois',
  empty: 'Aucun envoi avec un point GPS ne correspond à ces filtres',
  noKey: 'Aucune carte n’est configurée : les points sont listés avec leurs coordonnées.',
  howToAddKey:
    'Aucune carte n’est configurée : les points sont listés. Pour les voir sur une carte, demandez à la personne qui gère Fieldframe de définir GOOGLE_MAPS_API_KEY, sur le serveur et dans la compilation de l’application mobile.',
  noTiles: 'La carte n’a pas pu être chargée : les points sont listés avec leurs coordonnées.',
};
