const MAX_EMAIL_LENGTH = 254;

/** Addresses ignore letter case and surrounding spaces. */
export const normalEmail = (text) => text.trim().toLowerCase();

export const isEmail = (text) =>
  text.length <= MAX_EMAIL_LENGTH && /^[^\s@<>,;"]+@[^\s@<>,;"]+$/.test(text);

/** The distinct addresses in a list typed by hand, or pasted from a spreadsheet or a mail's "To". */
export const splitEmails = (text) => {
  const entries = text.replace(/"[^"]*"\s*</g, '<').split(/[,;\n\t]/);
  const addresses = entries.flatMap((entry) => entry.match(/<([^<>]*)>/)?.[1] ?? entry.split(/\s/));
  return [...new Set(addresses.map(normalEmail).filter(Boolean))];
};
