import { OperatorError } from '../platform/operator-error';
import type { Occupation, Release } from './release';
import { ReleaseDraft } from './release-draft';
import { type Cells, type FileKind, namesIn, readFolder } from './release-files';

const ONET_CREDIT =
  'Includes information from the O*NET Database by the U.S. Department of Labor, Employment and Training ' +
  'Administration (USDOL/ETA). Used under the CC BY 4.0 license. O*NET® is a trademark of USDOL/ETA. ' +
  'Rung has modified all or some of this information. USDOL/ETA has not approved, endorsed, or tested these modifications.';
const ESCO_CREDIT =
  'This service uses the ESCO classification of the European Commission, in a modified form.';

/** "Chief Diversity Officer (CDO)" is two names. */
function withAndWithoutBrackets(name: string): string[] {
  return name
    .split(/[()]/)
    .map((part) => part.trim())
    .slice(0, 2);
}

function onetFiles(draft: ReleaseDraft): FileKind[] {
  const CODE = 'O*NET-SOC Code';
  const occupation = (cells: Cells): Occupation => {
    const found = draft.occupation(cells(CODE));
    found.name ||= draft.own(cells('Title'));
    found.family = draft.own(`SOC ${found.id.slice(0, 6)}`);
    return found;
  };
  const titles = (column: string): FileKind => ({
    columns: [CODE, column],
    take: (cells) =>
      occupation(cells).otherNames.push(
        ...withAndWithoutBrackets(cells(column)).map((name) => draft.own(name)),
      ),
  });
  return [
    titles('Alternate Title'),
    titles('Reported Job Title'),
    { columns: [CODE, 'Title', 'Description'], take: occupation },
    {
      columns: [CODE, 'Related O*NET-SOC Code'],
      take: (cells) => occupation(cells).related.push(draft.own(cells('Related O*NET-SOC Code'))),
    },
    {
      columns: [CODE, 'Example', 'Hot Technology'],
      take: (cells) =>
        draft.addSkill(cells('Example').replace(/ software$/, ''), [], cells('Commodity Code')),
    },
  ];
}

function escoFiles(draft: ReleaseDraft): FileKind[] {
  const lastPart = (uri: string): string => uri.slice(uri.lastIndexOf('/') + 1);
  return [
    {
      columns: ['conceptUri', 'iscoGroup', 'preferredLabel'],
      take(cells) {
        Object.assign(draft.occupation(lastPart(cells('conceptUri'))), {
          name: draft.own(cells('preferredLabel')),
          otherNames: namesIn(cells('altLabels')).map((name) => draft.own(name)),
          family: draft.own(`ISCO ${cells('iscoGroup').padStart(4, '0')}`),
        });
      },
    },
    {
      columns: ['conceptUri', 'skillType', 'preferredLabel'],
      take: (cells) =>
        draft.addSkill(
          cells('preferredLabel'),
          namesIn(cells('altLabels')),
          namesIn(cells('broaderConceptUri'))[0] ?? '',
        ),
    },
  ];
}

/** The O*NET and ESCO releases in a folder. Their files are known by their headers, whatever they are named. */
export async function readReleases(folder: string): Promise<Release[]> {
  const [onet, esco] = [new ReleaseDraft('O*NET', ONET_CREDIT), new ReleaseDraft('ESCO', ESCO_CREDIT)];
  await readFolder(folder, [...onetFiles(onet), ...escoFiles(esco)]);
  const releases = [...onet.finished(), ...esco.finished()];
  if (releases.length > 0) return releases;
  throw new OperatorError(
    `${folder} has no O*NET or ESCO files. Use O*NET's text download, or ESCO's CSV download.`,
  );
}
