/** "Midfielder · Austin, TX"; empty parts are left out. */
export function joinDetails(...parts: (string | number | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function splitWords(name: string): string[] {
  return name.trim().split(/\s+/);
}

export function getFirstName(name: string): string {
  return splitWords(name)[0];
}

/** The first letters of the first and last words of `name`. */
export function getInitials(name: string): string {
  const [firstWord, ...otherWords] = splitWords(name);
  return [firstWord, ...otherWords.slice(-1)]
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

/** Returns the same element of `items` for the same `seed`. */
export function pickBySeed<Item>(items: readonly Item[], seed: string): Item {
  let hash = 0;
  for (let index = 0; index < seed.length; index += 1) {
    hash = (hash * 31 + seed.charCodeAt(index)) % 1_000_003;
  }
  return items[hash % items.length];
}
