import type { DecimalMark } from '../tables';
import { MAX_PAY, type PayPeriod } from './pay';

/** Pay as someone wrote it. What they left unsaid is null. */
export interface TypedPay {
  salaryMin: number | null;
  salaryMax: number | null;
  currency: string | null;
  salaryPeriod: PayPeriod | null;
}

const MAX_LENGTH = 200;
const SCALES: Record<string, number> = { k: 1e3, m: 1e6 };
const FIGURE = /(\d+(?:[.,'’]\d+|\s\d{3}(?!\d))*)\s?([km](?![a-z]))?/gi;
const RANGE_LINK = /^[^\d+(]{0,12}(?:[-–—]|\b(?:to|and)\b)[^\d]{0,6}$/i;

const PERIOD_WORDS: [PayPeriod, RegExp][] = [
  ['hour', /(?<![a-z])(hour(ly)?|hr|p\.?h)\b|\/\s?h\b/i],
  ['day', /(?<![a-z])(day|daily|diem|p\.?d)\b/i],
  ['week', /(?<![a-z])(week(ly)?|wk|p\.?w)\b/i],
  ['month', /(?<![a-z])(month(ly)?|mo|pcm)\b/i],
  ['year', /(?<![a-z])(year(ly)?|yr|annual(ly)?|annum|p\.?a)\b/i],
];

const CURRENCY_CODE =
  /(?<![a-z])(USD|EUR|GBP|CAD|AUD|NZD|CHF|SEK|NOK|DKK|PLN|CZK|INR|JPY|CNY|SGD|HKD|BRL|MXN|ZAR|AED|NGN|KES)(?![a-z])/i;
const CURRENCY_SIGNS = Object.entries({
  CA$: 'CAD',
  C$: 'CAD',
  A$: 'AUD',
  NZ$: 'NZD',
  R$: 'BRL',
  $: 'USD',
  '€': 'EUR',
  '£': 'GBP',
  '₹': 'INR',
  '¥': 'JPY',
});

/** The period that a text names first. */
export function payPeriodIn(text: string): PayPeriod | null {
  const named = PERIOD_WORDS.map(([period, words]) => ({ period, at: text.search(words) }));
  return named.filter(({ at }) => at >= 0).sort((a, b) => a.at - b.at)[0]?.period ?? null;
}

export function currencyIn(text: string): string | null {
  const code = CURRENCY_CODE.exec(text)?.[0].toUpperCase();
  return code ?? CURRENCY_SIGNS.find(([sign]) => text.includes(sign))?.[1] ?? null;
}

/** The decimal mark that a figure gives away. `1,234` and `1234` give none. */
function decimalMarkOf(figure: string): DecimalMark | null {
  const marks = figure.match(/[.,]/g) ?? [];
  const last = marks.at(-1);
  if (!last || /^[1-9]\d{0,2}[.,]\d{3}$/.test(figure)) return null;
  const lastGroupsThousands = marks.length > 1 && marks[0] === last;
  return (last === '.') === lastGroupsThousands ? 'comma' : 'point';
}

/** Without a decimal mark to go by, `55,000` and `55.000` are both thousands. */
export function figureValue(figure: string, mark = decimalMarkOf(figure)): number {
  const ignored = mark === null ? /\D/g : mark === 'point' ? /[^\d.]/g : /[^\d,]/g;
  return Number(figure.replace(ignored, '').replace(',', '.'));
}

/** Reads `55-70k`, `£18.75 an hour` or `up to 4 500 EUR a month`. Null when there is no amount in it. */
export function parseTypedPay(typed: string): TypedPay | null {
  const text = typed.slice(0, MAX_LENGTH);
  const [first, next] = text.matchAll(FIGURE);
  if (!first) return null;
  const before = text.slice(0, first.index);
  const after = text.slice(first.index + first[0].length, next?.index);
  const last = next && RANGE_LINK.test(after) ? next : first;

  const amountOf = ([, figure = '', scale = '']: RegExpExecArray): number =>
    figureValue(figure) * (SCALES[scale.toLowerCase()] ?? 1);
  const top = amountOf(last);
  // In `55-70k`, the scale at the end belongs to both figures.
  const scaled = amountOf(first) * (first[2] ? 1 : (SCALES[last[2]?.toLowerCase() ?? ''] ?? 1));
  const bottom = scaled <= top ? scaled : amountOf(first);
  if (![bottom, top].every((amount) => amount <= MAX_PAY) || /^\s*-\W?$/.test(before)) return null;

  const inCents = (amount: number): number => Math.round(amount * 100) / 100;
  const single = last === first;
  return {
    salaryMin: single && /\b(up to|max(imum)?|under)\b/i.test(before) ? null : inCents(bottom),
    salaryMax:
      single && (/\b(from|min(imum)?|at least)\b/i.test(before) || /^\+/.test(after)) ? null : inCents(top),
    currency: currencyIn(text),
    salaryPeriod: payPeriodIn(text),
  };
}
