/** What a search for people looks in. An invitation has no name, and a collector no address. */
export const searchTextOf = ({ name, email }) => `${name ?? ''} ${email ?? ''}`;
