import { collectGraphemes } from 'unicode-segmenter/grapheme';

/** Whole letters, so that an emoji or an accent is never split. */
function lettersOf(text: string): string[] {
  return collectGraphemes(text.normalize('NFC')).filter((letter) => !/^[\s\u200B-\u200F\u2060.'’-]+$/.test(letter));
}

function plainInitials(name: string): string {
  const words = name
    .split(/\s+/)
    .map(lettersOf)
    .filter((letters) => letters.length > 0);
  const ends = words.length > 1 ? [words[0], words.at(-1)] : words;
  return ends.map((letters) => letters?.[0]?.toUpperCase()).join('');
}

function isSame(a: string | undefined, b: string | undefined): boolean {
  return a?.toLowerCase() === b?.toLowerCase();
}

/**
 * Initials for each name, no two alike. Names that would share them take their first letter and the first that tells
 * them apart (Sa and Su), or a number if none does.
 */
export function distinctInitials(names: readonly string[]): string[] {
  const plain = names.map(plainInitials);
  const chosen: string[] = [];
  const isFree = (initials: string): boolean => ![...plain, ...chosen].some((taken) => isSame(taken, initials));

  for (const [index, name] of names.entries()) {
    const own = plainInitials(name);
    const rivals = names.filter((_name, other) => other !== index && plain[other] === own).map(lettersOf);
    if (rivals.length === 0) {
      chosen.push(own);
      continue;
    }
    const letters = lettersOf(name);
    const first = letters[0]?.toUpperCase() ?? '';
    const telling = letters.filter((letter, place) => rivals.every((rival) => !isSame(rival[place], letter)));
    const hasNamesake = rivals.some((rival) => isSame(rival.join(''), letters.join('')));
    const numbers = names.map((_name, place) => String(place + 1));
    const seconds = hasNamesake ? numbers : [...telling, ...letters.slice(1), ...numbers];
    chosen.push(seconds.map((second) => first + second.toLowerCase()).find(isFree) ?? own);
  }
  return chosen;
}
