import { fold } from '../text';

const LEGAL_SUFFIXES = new Set(
  `ltd limited inc incorporated llc llp lp plc pllc pc corp corporation co company gmbh mbh ag kg ug sa sas sarl
   sl srl spa bv nv ab as asa aps oy oyj pty pvt private pte kk and`.split(/\s+/),
);

/** A name apart from letter case, punctuation and legal suffixes: "The A.C.M.E. Co., Ltd" is "acme". */
export function plainName(name: string): string {
  const parts = fold(name)
    .replaceAll('&', ' and ')
    .replace(/(?<=(?:^|[^\p{L}])\p{L})[./]/gu, '')
    .split(/[^\p{L}\p{M}\p{N}]+/u)
    .filter(Boolean);
  while (parts.length > 1 && LEGAL_SUFFIXES.has(parts.at(-1) ?? '')) parts.pop();
  const telling = parts.filter((part, at) => part !== 'and' && (part !== 'the' || at > 0));
  return telling.join('') || fold(name);
}

/** What identifies each workplace: its id when it is an organization here, and its plain name. */
export function workplaceKeys(workplaces: { id: string | null; name: string | null }[]): string[] {
  const keys = workplaces.flatMap(({ id, name }) => [id, name && plainName(name)]);
  return [...new Set(keys.filter((key) => key !== null))];
}
