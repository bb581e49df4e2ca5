import { oneOf } from '../http/schemas.js';

// Mail is plain text, so the names that users chose cannot become markup.
const WORDING = {
  en: {
    invitation: ({ inviter, org, link, code, origin, lastDay }) => [
      `Join ${org} on Fieldframe`,
      `${inviter} invites you to join ${org} on Fieldframe. Open this link to accept:`,
      link,
      `In the phone app, create an account with these instead.\nServer address: ${origin}\nInvitation code: ${code}`,
      `The invitation works once, until ${lastDay}.`,
    ],
    reset: ({ link }) => [
      'Reset your Fieldframe password',
      'Open this link within an hour to choose a new password:',
      link,
      'If you did not ask for this, do nothing. Your password stays the same.',
    ],
  },
  fr: {
    invitation: ({ inviter, org, link, code, origin, lastDay }) => [
      `Rejoignez ${org} sur Fieldframe`,
      `${inviter} vous invite à rejoindre ${org} sur Fieldframe. Ouvrez ce lien pour accepter :`,
      link,
      `Dans l’application mobile, créez plutôt un compte avec ces informations.\nAdresse du serveur : ${origin}\nCode d’invitation : ${code}`,
      `L’invitation ne sert qu’une fois, jusqu’au ${lastDay}.`,
    ],
    reset: ({ link }) => [
      'Réinitialisez votre mot de passe Fieldframe',
      'Ouvrez ce lien dans l’heure pour choisir un nouveau mot de passe :',
      link,
      'Si vous n’avez rien demandé, ne faites rien. Votre mot de passe reste le même.',
    ],
  },
};

/** The schema of a request's choice of language for the mail that it causes. */
export const language = oneOf(Object.keys(WORDING));

/** The `subject` and `text` of one kind of message. */
export const composeMail = (kind, details, chosen = 'en') => {
  const [subject, ...paragraphs] = WORDING[chosen][kind](details);
  return { subject, text: `${paragraphs.join('\n\n')}\n` };
};
