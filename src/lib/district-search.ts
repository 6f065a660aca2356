import type { Schemas } from '@core/api/types';

export type District = Schemas['District'];

export interface DistrictMatch {
  district: District;
  /** The towns that matched, when the district's own name did not. */
  towns: string[];
}

const ABBREVIATIONS: Record<string, string> = {
  sg: 'sungai',
  kg: 'kampung',
  bkt: 'bukit',
  tg: 'tanjung',
  jb: 'johor bahru',
  kk: 'kota kinabalu',
  pj: 'petaling jaya',
};

/** Also merges the spellings bahru, baharu, bharu and baru, and tanjong and tanjung. */
function splitWords(text: string): string[] {
  const words = text.toLowerCase().replace(/['’]/g, '').split(/\W+/).filter(Boolean);
  return words
    .flatMap((word) =>
      Object.hasOwn(ABBREVIATIONS, word) ? ABBREVIATIONS[word]?.split(' ') : word,
    )
    .map((word = '') => word.replace(/^b(ah|aha|ha)ru$/, 'baru').replace('tanjong', 'tanjung'));
}

function isMatch(text: string, searchWords: string[]): boolean {
  const words = [...splitWords(text), ...text.toLowerCase().split(' ')];
  return searchWords.every((searchWord) => words.some((word) => word.startsWith(searchWord)));
}

/** Matches the start of words in a district's name, then its towns, then its state or zone. */
export function searchDistricts(districts: District[], search: string): DistrictMatch[] {
  const searchWords = splitWords(search);
  if (searchWords.length === 0) return [];
  const byName: DistrictMatch[] = [];
  const byTown: DistrictMatch[] = [];
  const byRegion: DistrictMatch[] = [];
  for (const district of districts) {
    const { name, state, zone } = district;
    const towns = district.towns.filter((town) => isMatch(town, searchWords));
    if (isMatch(name, searchWords)) byName.push({ district, towns: [] });
    else if (towns.length > 0) byTown.push({ district, towns });
    else if (isMatch([name, ...district.towns, state, zone].join(' '), searchWords)) {
      byRegion.push({ district, towns: [] });
    }
  }
  return [...byName, ...byTown, ...byRegion];
}
