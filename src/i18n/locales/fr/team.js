export default {
  members: 'Membres',
  search: 'Chercher une personne',
  invite: 'Inviter',
  invitePeople: 'Inviter des personnes',
  emails: 'Adresses e-mail',
  emailsHint: 'Une seule, ou plusieurs séparées par des virgules ou des retours à la ligne',
  notAnEmail: '« %{email} » n’est pas une adresse e-mail',
  alreadyMember: '%{email} est déjà membre',
  role: 'Rôle',
  roleHints: {
    field: 'Remplit les formulaires et réalise ses tâches',
    officer: 'Valide aussi les envois et consulte les rapports',
    manager: 'Planifie aussi les projets et crée les formulaires',
    viewer:
      'Consulte le cadre logique et les rapports, sans les envois. Pour les bailleurs et partenaires',
    admin: 'Gère aussi les membres et les portefeuilles',
  },
  anotherRole: 'Inviter avec un autre rôle',
  invitationsReady: 'Les invitations sont prêtes',
  passOnLinks:
    'Envoyez à chaque personne son lien ou son code. Il ne sert qu’une fois. Quand elle aura rejoint l’organisation, ajoutez-la à un projet dans l’onglet Équipe.',
  code: 'Code : %{code}',
  copyLink: 'Copier le lien',
  shareLink: 'Partager le lien',
  showLink: 'Afficher le lien',
  newLink: 'Créer un nouveau lien',
  pending: 'Invité',
  changeRoleTo: 'Donner le rôle %{role}',
  removeMember: 'Retirer %{name} ?',
  linkStops: 'Son invitation cessera de fonctionner.',
  accessEnds:
    'Cette personne perd aussitôt l’accès à tous les projets. Son travail passé garde son nom.',
  addMembers: 'Ajouter des membres',
  allAdded:
    'Tous les membres de l’organisation sont dans ce projet. Un administrateur peut en inviter d’autres.',
  chooseSomebody: 'Choisissez au moins une personne',
  removeFromProject: 'Retirer %{name} de ce projet',
  projectAccessEnds:
    'Cette personne perd aussitôt l’accès à ce projet. Son travail passé garde son nom.',
  adminsSeeAll: 'En tant qu’administrateur, cette personne pourra encore l’ouvrir.',
  empty: 'Personne n’est encore dans ce projet',
  pendingInvitations: 'Invités dans l’organisation',
  manageMembers: 'Gérer les rôles et les invitations',
  sync: { membership: 'Adhésion de %{email}' },
  expired: 'Invitation expirée',
  changeRole: 'Changer le rôle',
  changeRoleTitle: 'Donner à %{name} le rôle %{role} ?',
  becomesAdmin:
    'Cette personne verra tous les projets, et pourra modifier ou retirer tout membre, vous compris.',
  leavesAdmin:
    'Cette personne ne gérera plus les membres, et ne verra que les projets dont elle fait partie.',
  youLeaveAdmin:
    'Vous ne gérerez plus les membres. Seul un autre administrateur pourra annuler cela.',
  removeFromThisProject: 'Retirer de ce projet',
  makeResetLink: 'Créer un lien de réinitialisation',
  resetLink: 'Lien de réinitialisation du mot de passe',
  passOnResetLink:
    'Ne donnez ce lien qu’à %{name}. Il sert une fois, pendant 24 heures. Son utilisation déconnecte ses autres appareils.',
  upgrade: 'Donner un compte avec e-mail',
  upgradeHelp:
    '%{name} reçoit une invitation à choisir un mot de passe ou l’authentification unique. Ses envois et ses projets sont conservés, et les codes ne lui servent plus.',
  showRemoved: 'Afficher les membres retirés',
  removed: 'Retiré',
  bringBack: 'Réintégrer',
};
