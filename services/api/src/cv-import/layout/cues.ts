function anyOf(words: string): RegExp {
  return new RegExp(`(?<!\\p{L})(?:${words.trim().split(/\s+/).join('|')})(?!\\p{L})`, 'iu');
}

const ROLE = anyOf(`
  accountant actuary adjunct administrator advis[eo]r advocate agent aide ambassador analyst apprentice architect artist
  assistant associate attendant attorney auditor baker barista barrister bartender bookkeeper builder buyer captain
  caregiver carer carpenter cashier c[eftoim]o chair chef chemist chief cleaner clerk clinician coach co-?founder
  consultant contractor controller cook coordinator copywriter counsell?or counsel courier crew curator dean dentist designer
  developer dietitian director dispatcher docent doctor driver economist editor educator electrician engineer estimator
  executive expert facilitator fellow firefighter fitter foreman founder freelancer? generalist guard handler head host(?:ess)?
  housekeeper hygienist illustrator inspector installer instructor intern interpreter investigator joiner journalist
  labou?rer lawyer lead leader lecturer librarian lifeguard machinist manager marketer master mechanic member mentor
  merchandiser midwife nanny nurse officer operative operator organi[sz]er owner paralegal paramedic partner pharmacist
  photographer physician pilot planner plumber porter practitioner president principal producer professor programmer
  receptionist recruiter registrar rep reporter representative researcher resident rn salesperson scientist secretary
  server solicitor specialist sre strategist student superintendent supervisor surgeon surveyor teacher technician
  technologist teller tester \\p{L}*therapist trainee trainer translator treasurer tutor underwriter volunteer [se]?vp waiter
  waitress welder worker writer \\p{L}+ologist`);
const SENIORITY = anyOf('senior sr junior jr staff trainee graduate deputy acting interim ii iii');
const PERSON_ENDING = /\p{L}{3}(er|or|ist|ian|ant)$/iu;

export const LEGAL_FORM =
  /^(inc|llc|llp|ltd|limited|plc|corp|co|gmbh|ag|s\.?a|b\.?v|pty( ltd)?|pvt\.? ltd|l\.?p)\.?$/i;
const BUSINESS = anyOf(`
  inc llc llp ltd limited plc corp corporation company co gmbh pty group holdings partners associates labs? systems
  solutions technologies industries consulting bank agency studios? foundation society association council trust nhs
  hospital clinic cent(?:er|re) museum gallery library hotel restaurant caf[eé] stores? ministry department county
  services motors logistics ventures capital club church`);
const SCHOOL = anyOf(`
  universit\\p{L}+ universidade? univ college institut[eo]? school academy polytechnic conservatory seminary
  [eé]cole hochschule gymnasium lyc[eé]e faculty`);
const DEGREE_WORD = anyOf(`
  bachelor'?’?s? master'?’?s? doctor(?:ate)? associate'?’?s? diploma degree certificate certification bootcamp
  apprenticeship baccalaureate licen[cs]iatura laurea abitur [ao][\\s-]levels? gcses? nvq btec hn[cd] pgce ged`);
const DEGREE_LETTERS =
  /(?<![\p{L}.])(?:[BM]\.? ?(?:Sc|Eng|Tech|Ed|Com|Phil|Res|Arch|Des|Mus)|[BM]\.?(?:[BFPC]\.?A|S\.?[NWE]|P\.?H|[ASE])|Ph\.? ?D|D\.?Phil|Ed\.?D|LL\.?[BM]|MBBS|[JM]\.?D|A\.?A\.?S|A\.[AS])(?!\p{L})/u;

const STATES =
  `Alabama,Alaska,Arizona,Arkansas,California,Colorado,Connecticut,Delaware,Florida,Georgia,Hawaii,Idaho,
  Illinois,Indiana,Iowa,Kansas,Kentucky,Louisiana,Maine,Maryland,Massachusetts,Michigan,Minnesota,Mississippi,Missouri,
  Montana,Nebraska,Nevada,New Hampshire,New Jersey,New Mexico,New York,North Carolina,North Dakota,Ohio,Oklahoma,Oregon,
  Pennsylvania,Rhode Island,South Carolina,South Dakota,Tennessee,Texas,Utah,Vermont,Virginia,Washington,West Virginia,
  Wisconsin,Wyoming,Ontario,Quebec,Alberta,British Columbia,England,Scotland,Wales,Northern Ireland,USA,U.S.A,UAE,NSW,
  Korea,S.Korea,D.C`.split(/,\s*/);
const LETTERS = Array.from({ length: 26 }, (_, at) => String.fromCharCode(65 + at));
const countries = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });
const REGIONS = new Set(
  [
    ...STATES,
    ...LETTERS.flatMap((first) => LETTERS.flatMap((second) => countries.of(first + second) ?? [])),
  ].map((name) => name.toLowerCase()),
);
const NOT_A_STATE = /^(IT|HR|QA|UX|UI|AI|ML|RN|II|IV|AG|SA|BV|LP|VP|BS|BA|EY|HP|GE|BP)$/;

export const ARRANGEMENT =
  /^\(?(remote|hybrid|on-?site|online|(full|part)[ -]time|contract|permanent|internship)\)?$/i;

export function isStateCode(text: string): boolean {
  return /^[A-Z]{2}( \d{5})?$/.test(text) && !NOT_A_STATE.test(text);
}

export function isRegion(text: string): boolean {
  const name = text.replace(/ \(.*\)$|\.$/, '');
  return isStateCode(name) || REGIONS.has(name.toLowerCase());
}

export function namesRole(text: string): boolean {
  return ROLE.test(text);
}

export function namesSchool(text: string): boolean {
  return SCHOOL.test(text.replace(/high school diploma/i, ''));
}

export function namesOrganization(text: string): boolean {
  return BUSINESS.test(text) || namesSchool(text);
}

export function namesDegree(text: string): boolean {
  return DEGREE_WORD.test(text) || DEGREE_LETTERS.test(text);
}

/** Above zero for what reads as a job title, and below for an employer. The last word says the most. */
export function titleScore(text: string): number {
  const head = text.split(/,| of | for | \(/)[0] ?? '';
  const lastWord =
    head
      .replace(/ [IVX/\d]+$/, '')
      .split(' ')
      .at(-1) ?? '';
  if (ROLE.test(lastWord)) return 4 + Number(SENIORITY.test(text));
  if (namesOrganization(lastWord)) return 2 * Number(ROLE.test(text)) - 3;
  const signs =
    3 * Number(ROLE.test(text)) + Number(SENIORITY.test(text)) + Number(PERSON_ENDING.test(lastWord));
  return signs - 2 * Number(namesOrganization(text));
}
