import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { scratchFolder } from '../../test/rung-process';
import { readReleases } from './read-releases';

const CLEAN = 'conceptUri,iscoGroup,preferredLabel\nx/1,1412,café manager\nx/2,5120,cook\n';

test.each([
  ['in Windows-1252', Buffer.from(CLEAN, 'latin1')],
  ['with mixed line ends', CLEAN.replace('\n', '\r\n')],
  ['with a title and semicolons', `Occupations;;\n\n${CLEAN.replaceAll(',', ';')}`],
])('a release saved again %s reads the same', async (_, file) => {
  const folder = scratchFolder();
  writeFileSync(join(folder, 'occupations.csv'), file);
  expect(await readReleases(folder)).toMatchObject([
    { occupations: [{ name: 'café manager' }, { name: 'cook' }] },
  ]);
});
