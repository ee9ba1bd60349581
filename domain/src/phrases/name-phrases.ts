export interface NamedMember {
  id: string;
  displayName: string;
}

/** Letters that people type plain, though Unicode does not count them as accented. */
const PLAIN_LETTERS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe' };

/** Without case, accents, spaces or punctuation. */
function folded(name: string): string {
  const bare = name
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|[\s.,'’_-]/g, '');
  return [...bare].map((letter) => PLAIN_LETTERS[letter] ?? letter).join('');
}

/** Whom the text after an @ can mean. A whole name beats a first name, which beats another part, and then a beginning. */
export function membersNamed(text: string, members: readonly NamedMember[], userId: string): NamedMember[] {
  const typed = folded(text);
  if (typed === '') return [];
  const partsOf = ({ displayName }: NamedMember): string[] => displayName.split(/\s+/).map(folded);
  const tests: ((member: NamedMember) => boolean)[] = [
    (member) => folded(member.displayName) === typed,
    (member) => partsOf(member)[0] === typed,
    (member) => typed === 'me' && member.id === userId,
    (member) => partsOf(member).includes(typed),
    (member) => folded(member.displayName).startsWith(typed),
  ];
  return tests.map((test) => members.filter(test)).find((matches) => matches.length > 0) ?? [];
}
