export interface Occupation {
  id: string;
  name: string;
  otherNames: string[];
  family: string;
  /** Broad names that lead to it among others, such as "Nursing" and "health". */
  fieldNames?: string[];
  /** Ids of near occupations, the nearest first. */
  related: string[];
  /** Its usual skills, which only the built-in files give. */
  skills: string[];
}

export interface Skill {
  name: string;
  otherNames: string[];
  /** Having one skill of a group is evidence of being near the others. */
  group: string;
  /** The built-in file that it comes from. A `general` skill is asked for in any trade. */
  sector?: string;
}

/** One source of occupations and skills: the built-in files, O*NET or ESCO. */
export interface Release {
  source: string;
  credit: string;
  occupations: Occupation[];
  skills: Skill[];
}
