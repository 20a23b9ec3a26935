import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { FAILSAFE_SCHEMA, load } from 'js-yaml';
import { z } from 'zod';
import { BUNDLED_DATA_DIR } from '../paths';
import type { Release } from './release';

const FOLDER = join(BUNDLED_DATA_DIR, 'vocabulary');

const names = z.array(z.string());

function readYaml<Content>(path: string, shape: z.ZodType<Content>): Content {
  return shape.parse(load(readFileSync(join(FOLDER, path), 'utf8'), { schema: FAILSAFE_SCHEMA }));
}

/** The entries of a folder that has a file for each sector, and groups of named entries in each file. */
function readSectors<Entry>(
  folder: string,
  entry: z.ZodType<Entry>,
): { sector: string; group: string; name: string; entry: Entry }[] {
  const shape = z.record(z.string(), z.record(z.string(), entry));
  const files = readdirSync(join(FOLDER, folder)).filter((file) => file.endsWith('.yaml'));
  return files.sort().flatMap((file) =>
    Object.entries(readYaml(join(folder, file), shape)).flatMap(([group, entries]) =>
      Object.entries(entries).map(([name, entry]) => ({
        sector: basename(file, '.yaml'),
        group,
        name,
        entry,
      })),
    ),
  );
}

export interface BuiltIn extends Release {
  /** Skill names that prose may use in another sense. */
  ambiguousSkills: string[];
}

export function readBuiltIn(): BuiltIn {
  return {
    source: 'Rung',
    credit:
      "Rung's built-in occupations and skills were written by a language model. No expert has reviewed them.",
    occupations: readSectors('occupations', z.object({ names, related: names, skills: names })).map(
      ({ sector, group, name, entry: { names: otherNames, related, skills } }) => ({
        id: name,
        name,
        otherNames,
        family: group,
        fieldNames: [group, ...sector.split('-and-')],
        related,
        skills,
      }),
    ),
    skills: readSectors('skills', names).map(({ sector, group, name, entry }) => ({
      name,
      otherNames: entry,
      group: `${sector}/${group}`,
      sector,
    })),
    ambiguousSkills: readYaml('ambiguous-skills.yaml', names),
  };
}
