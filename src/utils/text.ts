/** Counts Unicode code points after trimming, as the server does. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}
