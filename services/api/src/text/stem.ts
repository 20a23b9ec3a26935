import { words } from './words';

// Their stems would be other words: news and new, sales and sale, marketing and market.
const UNCHANGED = new Set(
  'news sales marketing accounting banking housing building catering evening morning spring string'.split(
    ' ',
  ),
);

function singular(word: string): string {
  if (/..ies$/.test(word)) return `${word.slice(0, -3)}y`;
  if (/(ss|x|ch|sh)es$/.test(word)) return word.slice(0, -2);
  return /..[^isu]s$/.test(word) ? word.slice(0, -1) : word;
}

/** Light English stemming of a folded word, for plurals and -ing: nurse, nurses and nursing are all "nurs". */
export function stem(word: string): string {
  if (UNCHANGED.has(word) || !/^[a-z]{4,}$/.test(word)) return word;
  const one = singular(word);
  if (UNCHANGED.has(one) || one.length < 5) return one;
  if (/.{4}ing$/.test(one)) return one.slice(0, -3).replace(/([gmnpt])\1$/, '$1');
  return one.replace(/e$/, '');
}

/** The stemmed words of a text, in order. Two texts with the same terms say the same thing. */
export function terms(text: string): string[] {
  return words(text).map(stem);
}
