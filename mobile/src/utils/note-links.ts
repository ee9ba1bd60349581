import { LinkifyIt } from 'linkify-it';

export interface NoteLink {
  kind: 'web' | 'phone' | 'mail';
  /** As it was written, without its scheme. */
  text: string;
  url: string;
}

interface Found extends NoteLink {
  start: number;
  end: number;
}

/** A partner wrote the note, but perhaps pasted it from anywhere. No other scheme is ever opened. */
const WEB_OR_MAIL = /^(?:https?:\/\/|mailto:)/i;
const linkify = new LinkifyIt({ fuzzyLink: true }).tlds(['app', 'dev', 'blog', 'online', 'store'], true);

/** Digits with the marks that people put among them. */
const NUMBER_LIKE = /(tel:)?((?:\+?\d|\(\+?\d+\))(?:[ \u00a0./\u2011-]?(?:\d|\(\d+\)(?= ?\d)))+)/gi;
const DATE = /(?:^|\D)(?:(?:19|20)\d\d([./-])\d\d?\1\d\d?|\d\d?([./-])\d\d?\2(?:19|20)\d\d)(?:\D|$)/;
/** A span of years or hours, a decimal, a round million, and a network address. */
const OTHER_NUMBER =
  /^(?:(?:19|20)\d\d[/-](?:19|20)\d\d|\d\d?\.?[03]0-\d\d?\.?[03]0|\d+\.\d+|\d{1,3}[ .]\d{3}[ .]000|\d{1,3}(?:\.\d{1,3}){3})$/;
const PHONE_DIGITS = { fewest: 7, most: 15 };

function findAddresses(note: string): Found[] {
  return (linkify.match(note) ?? []).map(({ schema, raw, url, index, lastIndex }) => ({
    kind: /^mailto:/i.test(url) ? 'mail' : 'web',
    text: raw.replace(WEB_OR_MAIL, ''),
    // Android matches a scheme only in small letters.
    url: schema === '' ? `https://${raw}` : url.replace(WEB_OR_MAIL, (scheme) => scheme.toLowerCase()),
    start: index,
    end: lastIndex,
  }));
}

function isPhoneNumber(number: string): boolean {
  const { length } = number.replace(/\D/g, '');
  return (
    length >= PHONE_DIGITS.fewest && length <= PHONE_DIGITS.most && !DATE.test(number) && !OTHER_NUMBER.test(number)
  );
}

function findPhoneNumbers(note: string): Found[] {
  return [...note.matchAll(NUMBER_LIKE)].flatMap(({ 0: whole, 1: scheme, 2: number = '', index: start }): Found[] => {
    const end = start + whole.length;
    const isStuck = /[\w#$£€]/.test(note.charAt(start - 1)) || /\w/.test(note.charAt(end));
    if (isStuck || !(scheme || isPhoneNumber(number))) return [];
    // The zero of "+44 (0)20" is only for those who leave out the country.
    const dialled = number.replace(/^(\+\d+\s?)\(0\)/, '$1').replace(/[^\d+]/g, '');
    return [{ kind: 'phone', text: number, url: `tel:${dialled}`, start, end }];
  });
}

/** The web addresses, mail addresses and phone numbers in a note, in order and once each. */
export function linksIn(note: string): NoteLink[] {
  const addresses = findAddresses(note);
  const isInAddress = ({ start, end }: Found): boolean =>
    addresses.some((other) => start < other.end && other.start < end);
  const found = [
    ...addresses.filter(({ url }) => WEB_OR_MAIL.test(url)),
    ...findPhoneNumbers(note).filter((number) => !isInAddress(number)),
  ];
  return found
    .sort((a, b) => a.start - b.start)
    .filter(({ url }, index) => found.findIndex((other) => other.url === url) === index)
    .map(({ kind, text, url }) => ({ kind, text, url }));
}
