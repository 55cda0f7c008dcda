/** Joins the distinct, non-empty parts of a location: `Stara dvorana, Mestni trg 4, Ljubljana`. */
export function formatVenue(...parts: string[]): string {
  return [...new Set(parts)].filter(Boolean).join(', ');
}
