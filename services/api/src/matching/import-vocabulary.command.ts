import { resolve } from 'node:path';
import { counted } from '@rung/shared/core';
import type { OperatorCommand } from '../commands/operator-command';
import { readReleases } from '../vocabulary/read-releases';
import { VocabularyService } from '../vocabulary/vocabulary.service';
import { MatchIndexer } from './match-indexer';

export const importVocabularyCommand: OperatorCommand = {
  name: 'import-vocabulary',
  summary: 'Add an O*NET or ESCO release to the matching vocabulary',
  declare: (command) => command.argument('<dir>', 'the folder of the unzipped release'),
  async run({ args: [folder = ''], cwd }, services, output) {
    const releases = await readReleases(resolve(cwd, folder));
    await services.get(VocabularyService).add(releases);
    for (const { source, occupations, skills, credit } of releases.splice(0)) {
      output.print(
        `${source}: ${counted(occupations.length, 'occupation')} and ${counted(skills.length, 'skill')}.`,
      );
      output.print(credit);
    }
    await services.get(MatchIndexer).catchUp((done, total) => output.progress(done, total));
    output.print('Every profile and open vacancy is indexed with the new vocabulary.');
  },
};
