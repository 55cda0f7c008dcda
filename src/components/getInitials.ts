/** Returns the first letter or digit of the first and last word of `name`, in upper case. */
export function getInitials(name: string): string {
  const [firstInitial = '', ...otherInitials] = name
    .normalize('NFC')
    .split(/\s+/)
    .flatMap(word => word.match(/[\p{L}\p{N}]/u) ?? []);

  return (firstInitial + (otherInitials.pop() ?? '')).toUpperCase();
}
