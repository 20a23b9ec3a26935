import { largest, Nearest } from './nearest';
import type { Occupation } from './release';
import { titleTerms, TitleWords } from './title-words';
import { addTo, scaledTo, type Vector } from './vectors';

/** A title is linked to this many occupations, by its nearest name in each and, for this share, by all their names. */
const LINKS = { count: 20, allNames: 0.3, sharpness: 5 };
/** Each link spreads to the occupation's family, to those listed as related, and to those with like names. */
const SPREAD = { family: 0.5, related: 10, alike: 10, flattening: 0.6, kept: 24 };
/** The occupations' share of a vector, beside the title's own words. A loosely linked title gets less. */
const OCCUPATION_SHARE = { most: 0.75, fromNearness: 0.6 };

interface Place {
  id: string;
  family: string;
  typicalSkills: string[];
  /** The terms of each name, joined by spaces, a name a line. One string takes far less memory than its parts. */
  names: string;
  nameCount: number;
  related: Vector;
  surroundings?: Surroundings;
}

/** Weights by a feature's place among all the features. */
type Surroundings = { at: number; weight: number }[];

function placesOf(occupations: Occupation[]): Place[] {
  const places = occupations.map(({ id, name, otherNames, fieldNames = [], family, skills }): Place => {
    const names = new Set([name, ...otherNames, ...fieldNames].map((each) => titleTerms(each).join(' ')));
    return {
      id,
      family,
      typicalSkills: skills,
      names: [...names].join('\n'),
      nameCount: names.size,
      related: new Map(),
    };
  });
  const byId = new Map(places.map((place) => [place.id, place.related]));
  for (const { id, related } of occupations) {
    for (const [rank, otherId] of related.slice(0, SPREAD.related).entries()) {
      const [own, others] = [byId.get(id), byId.get(otherId)];
      if (!own || !others) continue;
      addTo(own, otherId, 4 / (4 + rank));
      addTo(others, id, 4 / (4 + rank));
    }
  }
  return places;
}

function allWords({ names }: Place): string[] {
  return names.split(/\s/);
}

function* lazily<Item>(places: Place[], itemsOf: (place: Place) => Item[]): Iterable<Item> {
  for (const place of places) yield* itemsOf(place);
}

/** Places any job title or field name among the occupations, so that the dot product of two is how near they are. */
export class TitleSpace {
  private readonly places: Place[];
  private readonly words: TitleWords;
  private readonly byName: Nearest;
  private readonly byAllNames: Nearest;
  /** Every occupation and family, and room for a weight for each. */
  private readonly features: string[];
  private readonly spread: Float64Array;

  constructor(occupations: Occupation[]) {
    const places = placesOf(occupations);
    const words = new TitleWords(lazily(places, (place) => [allWords(place)]));
    this.byName = new Nearest(() =>
      lazily(places, ({ names }) => names.split('\n').map((name) => words.vectorOf(name.split(' ')))),
    );
    this.byAllNames = new Nearest(() => lazily(places, (place) => [words.vectorOf(allWords(place))]));
    [this.places, this.words] = [places, words];
    this.features = [...new Set(places.flatMap(({ id, family }) => [`#${id}`, `#family ${family}`]))];
    this.spread = new Float64Array(this.features.length);
  }

  /** Where a title lies, and the usual skills of the occupation that it names, if it names one. */
  locate(terms: string[]): { vector: Vector; typicalSkills: string[] } {
    const own = this.words.vectorOf(this.words.corrected(terms));
    const links = this.linksOf(own);
    const spread = this.spread.fill(0);
    for (const { place, nearness } of links) {
      const pull = nearness ** LINKS.sharpness;
      for (const { at, weight } of this.surroundings(place)) spread[at] = (spread[at] ?? 0) + weight * pull;
    }
    const kept = new Map(
      largest(spread, SPREAD.kept).map(({ at, value }) => [
        this.features[at] ?? '',
        value ** SPREAD.flattening,
      ]),
    );
    const share =
      OCCUPATION_SHARE.most * Math.min(1, (links[0]?.nearness ?? 0) / OCCUPATION_SHARE.fromNearness) ** 2;
    const named = links.find(
      ({ place, nearness }) => nearness >= OCCUPATION_SHARE.fromNearness && place.typicalSkills.length > 0,
    );
    return {
      vector: new Map([...scaledTo(own, Math.sqrt(1 - share)), ...scaledTo(kept, Math.sqrt(share))]),
      typicalSkills: named?.place.typicalSkills ?? [],
    };
  }

  private linksOf(own: Vector): { place: Place; nearness: number }[] {
    const [ofNames, nearness] = [this.byName.productsWith(own), this.byAllNames.productsWith(own)];
    let name = 0;
    this.places.forEach(({ nameCount }, at) => {
      let best = 0;
      for (const end = name + nameCount; name < end; name++) best = Math.max(best, ofNames[name] ?? 0);
      nearness[at] = LINKS.allNames * (nearness[at] ?? 0) + (1 - LINKS.allNames) * best;
    });
    return this.placesWithMost(nearness, LINKS.count);
  }

  /** Like names are also what ties an occupation to its counterparts in the other releases. */
  private surroundings(place: Place): Surroundings {
    if (place.surroundings) return place.surroundings;
    const around = scaledTo(place.related, 1).set(`family ${place.family}`, SPREAD.family);
    const alike = this.byAllNames.productsWith(this.words.vectorOf(allWords(place)));
    for (const { place: other, nearness } of this.placesWithMost(alike, SPREAD.alike + 1))
      addTo(around, other.id, nearness);
    place.surroundings = Array.from(scaledTo(around, 1), ([name, weight]) => ({
      at: this.features.indexOf(`#${name}`),
      weight,
    }));
    return place.surroundings;
  }

  private placesWithMost(values: Float64Array, count: number): { place: Place; nearness: number }[] {
    return largest(values, count).flatMap(({ at, value }) => {
      const place = this.places[at];
      return place ? [{ place, nearness: value }] : [];
    });
  }
}
