import type { MemberSummary } from '../profiles';

export type NamedPerson = Pick<MemberSummary, 'id' | 'displayName' | 'photoUrl'>;

const WORD = /[\p{L}\p{M}]{2,}/gu;
/** An email address, a link, or a phone number, which has more digits than two years do. */
const CONTACT =
  /[\w.+-]+@[\w.-]*\w|(?:https?:\/\/|www\.|\b[a-z]+\.(?:com|io|me|org)\/)\S*\w|\+?\(?(?:\d[ ().-]{0,2}){8,}\d/gi;

/** The same person keeps the same number on every screen and in an export. */
export function withoutName<Person extends NamedPerson>(person: Person): Person {
  const number = 100_000 + (parseInt(person.id.slice(-8), 16) % 900_000);
  return { ...person, displayName: `Candidate ${number}`, photoUrl: null };
}

/** Blanks a person's name and any contact details out of a text. Will's "I will" stays as it is. */
export function maskName(text: string, displayName: string): string {
  const written: string[] = displayName.match(WORD) ?? [];
  const parts = written.map((part) => part.toLowerCase());
  const isName = (word: string): boolean =>
    written.includes(word) || (word !== word.toLowerCase() && parts.includes(word.toLowerCase()));
  return text.replace(CONTACT, '[contact]').replace(WORD, (word) => (isName(word) ? '[name]' : word));
}
