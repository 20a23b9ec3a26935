import { words } from '../text';

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const regionNames = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });
const NOT_COUNTRIES = new Set(['EU', 'EZ', 'QO', 'UN', 'XA', 'XB', 'ZZ']);

/** The current ISO 3166 codes. Intl also names former ones, such as UK, and rewrites them. */
const CODES = LETTERS.flatMap((first) => LETTERS.map((second) => first + second)).filter(
  (code) =>
    regionNames.of(code) &&
    !NOT_COUNTRIES.has(code) &&
    new Intl.Locale('und', { region: code }).region === code,
);

/** States whose code is also a country's, such as CA and DE, are left out. */
const US_STATES = 'AK CT DC FL HI IA KS MI ND NH NJ NM NV NY OH OK OR RI TX UT VT WI WV WY';

const OTHER_NAMES: Record<string, string[]> = {
  US: ['USA', 'US', 'United States of America', ...US_STATES.split(' ')],
  GB: ['UK', 'Great Britain', 'England', 'Scotland', 'Wales', 'Northern Ireland'],
  AE: ['UAE'],
  CZ: ['Czech Republic'],
  HK: ['Hong Kong'],
  NL: ['The Netherlands'],
  TR: ['Turkey'],
};

const keyOf = (name: string): string => words(name).join('');

const CODES_BY_NAME = new Map(
  CODES.flatMap((code) =>
    [regionNames.of(code) ?? code, ...(OTHER_NAMES[code] ?? [])].map((name) => [keyOf(name), code]),
  ),
);
// It is a state as well as a country.
CODES_BY_NAME.delete('georgia');

/** The ISO code of the country that a location ends with, as in "Leeds, UK" or "Austin, TX 78701". */
export function countryNamedIn(location: string): string | undefined {
  return CODES_BY_NAME.get(keyOf(location.split(',').at(-1)?.replace(/\d/g, '') ?? ''));
}

/** A national currency's code starts with its country's. The euro's does not. */
export function countryOfCurrency(currency: string): string | undefined {
  return CODES.find((code) => currency.startsWith(code));
}
