import {wordsOf} from './span';

/**
 * How surely "name.ending" is a link rather than a missing space after a full stop.
 * - `sure`: the ending is no word.
 * - `likely`: a word, but one that seldom opens a sentence.
 * - `doubtful`: an everyday word, so the text must give another sign.
 */
export type Certainty = 'sure' | 'likely' | 'doubtful';

const ENDINGS: Record<Certainty, string> = {
  sure: `com net org edu gov biz xyz io co uk ly gg tv fm cc ws ru cn jp kr nz au ca ch nl fr pl cz sk hu
    gr tr ua br mx ar cl za ng ke ae sg hk tw vn th ph pk bd lk dk fi ie pt eu tk ml ga cf gq gl gd
    gy vc pw nu su lt lv ee rs hr bg ro kz ir qa uy ec icu cfd sbs mobi xxx onion nyc wtf tel`,
  likely: `app dev info online site website store shop club link page tech cloud blog vip pro space bio
    ai de es se sh cx lu li pe ve il sa tickets events social email digital media network agency studio
    casino bet porn cam cash finance zone wiki click download stream host press group community
    london berlin paris tokyo asia africa example test invalid`,
  doubtful: `me to in it is us be so no at am do my by as id im la ma si dj mc st pm ms ps fo re ag al
    party live love life one top fun best bar pub beer music dance band rocks cool today now world
    art news video photo photos chat date dating sexy sex win work run lol ink fans gay city house
    vodka wine cafe show team games money buzz fyi plus red blue black pink gold free new`,
};

export const TOP_LEVEL_DOMAINS: ReadonlyMap<string, Certainty> = new Map(
  (['sure', 'likely', 'doubtful'] as const).flatMap(certainty =>
    wordsOf(ENDINGS[certainty]).map(ending => [ending, certainty] as const),
  ),
);
