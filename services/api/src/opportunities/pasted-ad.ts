import { cleanLine, webLink } from '@rung/shared/core';
import type { PastedAdFacts } from '@rung/shared/opportunities';
import { currencyIn, parseTypedPay, type TypedPay } from '@rung/shared/vacancies';

const HEAD_LINES = 8;
const MAX_FACT_LENGTH = 120;

const LABELS = {
  title: /^(?:job title|title|position|role|vacancy|business title)\s*:\s*(.*)$/i,
  organization: /^(?:company(?: name)?|employer|organi[sz]ation|agency)\s*:\s*(.*)$/i,
  location: /^(?:(?:job |work )?location|based in|place)\s*:\s*(.*)$/i,
};
/** What a job board's page puts around the ad. */
const PAGE_FURNITURE =
  /^(skip to .*|share|save(d| job)?|apply( now)?|easy apply|show more.*|back to .*|sign in|promoted|.* logo|about the (job|role)|job (details|description)|[\d.]+( out of 5 stars)?|[^\p{L}]*|https?:\S+)$/iu;
const PAY_WORD = /\b(salary|pay|compensation|rate|wage)\b/i;
const SEPARATOR = /\s+[·•|]\s+/;
const PLACE =
  /^(?:\p{Lu}[\p{L}.' -]{1,30},\s\p{Lu}[\p{L}, ]{1,40}(?: \d{5})?|remote|hybrid)(?:\s?\([\p{L} -]+\))?$/iu;
const HIRING =
  /^(.{2,60}?) (?:is|are) (?:hiring|looking for|seeking)(?: an?)? ([^.,!]{2,80}?)(?: (?:to|who|in|for) .*|[.,!].*)?$/;
const COMPANY_SUFFIX = /,\s(inc|ltd|llc|llp|gmbh|plc)\.?$/i;

function labelled(lines: string[], label: RegExp): string | undefined {
  const at = lines.findIndex((line) => label.test(line));
  // A label may stand alone, with its value on the next line.
  return at < 0 ? undefined : label.exec(lines[at] ?? '')?.[1] || lines[at + 1];
}

/** The first amount that is in a currency or is called pay, preferring one that is both. */
function payIn(lines: string[]): TypedPay | undefined {
  const stated = lines.flatMap((line) => {
    const word = line.search(PAY_WORD);
    const money = line
      .slice(Math.max(word, 0))
      .search(/(?:up to |from )?(?:[A-Z]{0,2}\p{Sc}|\b[A-Z]{3} )?\d/iu);
    const amount = money < 0 ? '' : line.slice(Math.max(word, 0) + money).slice(0, 60);
    const isPay =
      word >= 0
        ? money < 40
        : currencyIn(amount) !== null && !/\d\s?(m|b|bn|million|billion)\b/i.test(amount);
    const pay = isPay ? parseTypedPay(amount) : null;
    const isAmount =
      pay && (pay.currency ?? pay.salaryPeriod ?? (pay.salaryMax ?? pay.salaryMin ?? 0) >= 1000);
    return pay && isAmount ? [{ pay, certain: word >= 0 && pay.currency !== null }] : [];
  });
  return (stated.find(({ certain }) => certain) ?? stated[0])?.pay;
}

const isPlace = (part: string): boolean => PLACE.test(part) && !COMPANY_SUFFIX.test(part);
const isName = (part: string): boolean =>
  part.length <= MAX_FACT_LENGTH &&
  part.split(' ').length <= 12 &&
  !/[:!?]|\p{Sc}/u.test(part) &&
  !HIRING.test(part);

/** A first guess at an ad's facts, for the member to check: labelled lines, then the way that ads begin. */
export function readPastedAd(text: string): PastedAdFacts {
  const lines = text
    .split('\n')
    .map((line) => cleanLine(line.replace(/[*#]{2,}|^[#*•-] /g, '')))
    .filter(Boolean);
  const head = lines.filter((line) => !PAGE_FURNITURE.test(line)).slice(0, HEAD_LINES);
  const [first, ...rest] = head.flatMap((line) => line.split(SEPARATOR)).filter(isName);
  const [headline, employer] = first?.split(/ (?:at|@) /) ?? [];
  const [, hirer, wanted] = head.flatMap((line) => HIRING.exec(line.slice(0, 300)) ?? []);
  const hirerName = hirer === 'We' ? undefined : hirer;

  const fact = (label: RegExp, guess: string | undefined): string | null =>
    (labelled(lines, label) ?? guess)?.slice(0, MAX_FACT_LENGTH) ?? null;
  const pay = payIn(lines);
  return {
    title: fact(LABELS.title, head[0] && HIRING.test(head[0]) ? wanted : headline),
    organization: fact(LABELS.organization, employer ?? hirerName ?? rest.find((part) => !isPlace(part))),
    location: fact(LABELS.location, rest.find(isPlace)),
    url: webLink.safeParse(/https?:\/\/[^\s<>"]*[^\s<>".,)]/.exec(text)?.[0]).data ?? null,
    salaryMin: pay?.salaryMin ?? null,
    salaryMax: pay?.salaryMax ?? null,
    currency: pay?.currency ?? null,
    salaryPeriod: pay?.salaryPeriod ?? 'year',
  };
}
