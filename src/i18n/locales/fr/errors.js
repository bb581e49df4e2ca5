export default {
  forbidden: 'Vous n’avez pas accès à ce projet',
  role_too_low: 'Votre rôle ne le permet pas. Un administrateur peut le modifier.',
  not_your_record:
    'Cet envoi appartient à quelqu’un d’autre. Vous ne pouvez ouvrir que les vôtres.',
  not_your_task: 'Cette tâche est maintenant attribuée à quelqu’un d’autre.',
  not_in_organisation: 'Vous n’êtes pas membre de cette organisation.',
  unseen_entry:
    'Suppression annulée : quelqu’un y a ajouté un élément entre-temps. Revoyez d’abord le cadre logique.',
  serverDown: 'Le serveur ne peut pas le faire pour le moment. Réessayez dans un instant.',
  unseen_indicator:
    'Suppression refusée : un indicateur y a été ajouté entre-temps. Consultez d’abord à nouveau le cadre logique.',
  second_goal: 'Quelqu’un a défini l’objectif de ce projet entre-temps. Modifiez plutôt celui-ci.',
  unknown_parent: 'Ajout impossible : quelqu’un a supprimé l’élément parent entre-temps.',
  unexpected: 'Un problème est survenu. Réessayez.',
  unreachable: 'Le serveur est injoignable. Vérifiez votre connexion et réessayez.',
  timedOut: 'La connexion est trop lente ou a été coupée. Réessayez.',
  notOurServer:
    'Autre chose a répondu à la place du serveur. Le Wi-Fi demande peut-être une identification, ou l’adresse du serveur est fausse.',
  needsConnection: 'Il faut une connexion. Réessayez quand vous serez en ligne.',
  badServerAddress: 'Saisissez l’adresse du serveur, par exemple data.example.org',
  signInAgain: 'Votre connexion a expiré. Reconnectez-vous.',
  storageFull:
    'Non enregistré : le stockage de cet appareil est plein. Libérez de l’espace et réessayez.',
  storageFailed:
    'Non enregistré : le stockage de cet appareil ne répond pas. Réessayez, ou fermez l’application et rouvrez-la.',
  draftChanged:
    'Ce brouillon a des réponses plus récentes dans un autre onglet : votre modification ici n’est pas enregistrée.',
  draftGone: 'Ce brouillon a été envoyé ou abandonné dans un autre onglet.',
  unreadable:
    'Cet élément est illisible. Il est conservé et figure dans le fichier du travail non envoyé.',
  tooLarge: 'C’est trop volumineux pour le serveur',
  wrong_credentials: 'Adresse e-mail ou mot de passe incorrect',
  wrong_password: 'Ce n’est pas votre mot de passe actuel',
  too_many_attempts: 'Trop de tentatives ont échoué. Attendez 15 minutes, puis réessayez.',
  email_taken: 'Un compte existe déjà avec cette adresse e-mail',
  invalid_invitation:
    'Cette invitation est inconnue, a déjà servi ou a expiré. Demandez-en une nouvelle.',
  already_member: 'Vous êtes déjà membre de cette organisation',
  last_admin: 'Une organisation doit garder au moins un administrateur',
  not_a_member: 'Seuls les membres de l’organisation peuvent rejoindre ses projets',
  not_found: 'Cet élément n’existe pas, ou a été supprimé.',
  stale_revision: 'Quelqu’un d’autre a modifié cet élément depuis que vous l’avez ouvert.',
  recount_running: 'Des indicateurs sont en cours de recalcul. Réessayez ensuite.',
  period_closed: 'Cette période est clôturée. Un chef de projet peut la rouvrir.',
  no_draft: 'Le brouillon de ce formulaire a déjà été publié ou abandonné.',
  app_too_old:
    'Ce formulaire demande une version plus récente de Fieldframe. Mettez l’application à jour pour l’ouvrir.',
  unknown_file: 'Un fichier de ce formulaire n’est plus sur le serveur. Ajoutez-le de nouveau.',
  not_rejected: 'Cet envoi n’est plus rejeté : il ne peut pas être corrigé.',
  not_an_image: 'Le fichier n’est pas une image JPEG, PNG ou WebP complète.',
  corrected_since: 'Un envoi a été corrigé depuis votre lecture. Relisez-le, puis décidez.',
  reviewed_since: 'Un envoi a été examiné depuis votre lecture. Relisez-le, puis décidez.',
  invitation_needed: 'Il faut une invitation pour rejoindre ce serveur',
  invalid_reset: 'Ce lien a déjà servi ou a expiré. Demandez-en un nouveau.',
  no_mail:
    'Ce serveur n’envoie pas d’e-mails. Demandez un lien de réinitialisation à l’administrateur de votre organisation.',
  cannot_split: 'Cette question ne peut pas servir à cela. Choisissez-en une autre.',
  too_many_groups:
    'Cette question a trop de réponses différentes pour une ventilation. Filtrez d’abord, ou choisissez-en une autre.',
  sso_refused: 'L’authentification unique a été annulée ou n’a pas pu être vérifiée. Recommencez.',
  sso_unavailable: 'Le fournisseur d’identité ne répond pas. Réessayez dans un instant.',
  sso_no_email:
    'Le fournisseur d’identité n’a pas transmis votre adresse e-mail. Prévenez votre administrateur.',
  setup_needed:
    'Le premier compte se crée avec le lien d’installation que le serveur a affiché à son démarrage.',
  wrong_code: 'Ce code est inconnu. Vérifiez-le, ou demandez-en un nouveau à votre chef de projet.',
  code_used: 'Ce code a déjà servi. Demandez-en un nouveau à votre chef de projet.',
  code_expired: 'Ce code a expiré. Demandez-en un nouveau à votre chef de projet.',
  collector_account: 'Un compte d’enquêteur ne peut ni créer ni rejoindre une autre organisation.',
  collector_role:
    'Pour changer de rôle, un enquêteur doit d’abord avoir un mot de passe ou l’authentification unique.',
  not_your_collector:
    'Cet enquêteur fait aussi partie d’un projet qui n’est pas le vôtre. Demandez à un administrateur.',
  no_password:
    'Cette personne ne se connecte pas avec un mot de passe : il n’y a rien à réinitialiser.',
  shared_account:
    'Ce compte appartient aussi à une autre organisation : seule la personne qui gère le serveur peut créer son lien de réinitialisation.',
};
