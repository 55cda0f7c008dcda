/** The longest `q` that a search route accepts. */
export const MAX_SEARCH_LENGTH = 200;
