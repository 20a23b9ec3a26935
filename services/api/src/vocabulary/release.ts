export interface Occupation {
  id: string;
  name: string;
  otherNames: string[];
  /** What it belongs to, the narrowest first. */
  families: string[];
  /** Ids of near occupations, the nearest first. */
  related: string[];
  skills: string[];
}

export interface Skill {
  name: string;
  otherNames: string[];
  /** Having one skill of a group is evidence of being near the others. */
  group: string;
  /** Asked for in any trade, so it says little about which. */
  general?: boolean;
}

/** One source of occupations and skills: the built-in files, O*NET or ESCO. */
export interface Release {
  source: string;
  credit: string;
  occupations: Occupation[];
  skills: Skill[];
}
