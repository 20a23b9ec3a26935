import { isStopWord, mayBeUnfinished, startingWith, stem, terms, tsvectorOf } from '../text';

// A term is stored once for each part that it is in, behind that part's tag. So the GIN index alone can tell a
// title match from a mention, and nothing has to be read to be ranked.
const WHOLE_TITLE = '=';
const TITLE = 't:';
const HEADING = 'h:';
const ANYWHERE = '';

const MAX_WHOLE_TITLE_TERMS = 8;
/** A shorter start would match most of any long text. */
const MIN_START_IN_TEXT = 4;

export interface SearchDocument {
  id: string;
  listedAt: Date;
  title: string;
  /** Short texts, which rank below the title: the organization, tags and location of a vacancy. */
  headings: string[];
  text: string;
  /** Lexemes that only a filter asks for. Each needs a tag of its own. */
  facets?: string[];
  amount?: number;
}

function wholeTitle(titleTerms: string[]): string {
  const telling = [...new Set(titleTerms)].filter((term) => !isStopWord(term));
  return WHOLE_TITLE + telling.sort().slice(0, MAX_WHOLE_TITLE_TERMS).join('_');
}

export function tagged(tag: string, untagged: string[]): string[] {
  return untagged.map((term) => tag + term);
}

/** `textWords` are the words of the document's text, which the caller has other uses for. */
export function vectorOf({ title, headings, facets = [] }: SearchDocument, textWords: string[]): string {
  const titleTerms = terms(title);
  const headingTerms = [...titleTerms, ...terms(headings.join('\n'))];
  const textTerms = textWords.filter((word) => !isStopWord(word)).map(stem);
  return tsvectorOf([
    wholeTitle(titleTerms),
    ...tagged(TITLE, titleTerms),
    ...tagged(HEADING, headingTerms),
    ...headingTerms,
    ...textTerms,
    ...facets,
  ]);
}

export function allOf(queries: string[]): string {
  return `(${queries.join(' & ')})`;
}

export function anyOf(queries: string[]): string {
  return queries.length === 1 ? queries.join() : `(${queries.join(' | ')})`;
}

/**
 * A query for each keyword in the part that `tag` names, the last as the start of a word. Naming its
 * `completions` is several times quicker, because the index reads every match of a start and can skip through the others.
 */
export function asTypedIn(tag: string, wanted: string[], completions?: string[]): string[] {
  return wanted.map((word, at) => {
    const whole = `'${tag}${stem(word)}'`;
    if (at < wanted.length - 1 || !mayBeUnfinished(word)) return whole;
    if (completions) return anyOf([...new Set(completions.map((each) => `'${tag}${stem(each)}'`))]);
    const isTooShort = tag === ANYWHERE && word.length < MIN_START_IN_TEXT;
    return isTooShort ? anyOf([whole, startingWith(word, HEADING)]) : startingWith(word, tag);
  });
}

export function wholeInTitle(wanted: string[]): string {
  return allOf(wanted.map((word) => `'${TITLE}${stem(word)}'`));
}

export function anywhere(wanted: string[], completions?: string[]): string {
  return allOf(asTypedIn(ANYWHERE, wanted, completions));
}

/** Queries that share out the matches of the keywords, best first. No entry is in two. */
export function tiersOf(wanted: string[], completions?: string[]): string[] {
  const [inTitle, all] = [asTypedIn(TITLE, wanted, completions), anywhere(wanted, completions)];
  const headings = allOf(asTypedIn(HEADING, wanted, completions));
  const withTitleHolding = (parts: string[][]): string =>
    anyOf([headings, allOf([all, anyOf(parts.map(allOf))])]);
  const allButOne = inTitle.map((_, left) => inTitle.toSpliced(left, 1));
  // Each holds all of the one before it.
  const widening = new Set([
    allOf([wholeInTitle(wanted), `'${wholeTitle(wanted.map(stem))}'`]),
    wholeInTitle(wanted),
    allOf(inTitle),
    headings,
    wanted.length > 2 ? withTitleHolding(allButOne) : headings,
    wanted.length > 1 ? withTitleHolding(inTitle.map((query) => [query])) : headings,
    all,
  ]);
  return [...widening].map((query, at, tiers) => (at === 0 ? query : allOf([query, `!${tiers[at - 1]}`])));
}
