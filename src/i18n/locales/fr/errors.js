export default {
  forbidden: 'Vous n’avez pas accès à ce projet',
  serverDown: 'Le serveur ne peut pas le faire pour le moment. Réessayez dans un instant.',
  unexpected: 'Un problème est survenu. Réessayez.',
};
