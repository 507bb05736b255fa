import {DataSet, englishDataset, parseRawPattern} from 'obscenity';
import {wordsOf} from './span';

/**
 * How much of a word a stem must explain before the word is refused.
 * - `anywhere`: no innocent word holds it.
 * - `compound`: the rest must be a known ending or part of an insult, so Scunthorpe passes.
 * - `word`: the stem alone or its plural, so "spicy" and "cocky" pass.
 */
export type Reach = 'anywhere' | 'compound' | 'word';

/** obscenity's entries that are mild, or mostly names, drinks and words of other languages. */
const NOT_REFUSED_ALONE = wordsOf(`anal anus arse ass bestiality boob cum dick
  hooker orgasm piss scat semen sex tit turd`);
/** obscenity's patterns for these also match names (Bich, Fu, Fackler), so ours replace them. */
const REPLACED = wordsOf('bitch cock cunt fuck shit');

const LIBRARY_REACH: Record<Exclude<Reach, 'compound'>, string[]> = {
  anywhere:
    wordsOf(`africoon arabush blowjob bollocks chingchong deepthroat dildo
    doggystyle ejaculate gangbang handjob lubejob masturbate`),
  word: wordsOf('abo abeed boonga cuck kike negro orgy penis porn prick'),
};

/** Patterns in obscenity's syntax, where `[x]` is an optional letter. */
const OWN_PATTERNS: Record<Reach, string> = {
  anywhere: `nigger nigga |cunt cunt| |twat fuck fvck phuck fcuk bitch biatch biotch bltch cocksuck dickhead
    bul[l]shit shithead shithole faggot jigabo[o] gol[l]iwog motherfuk mothafuk muthafuk`,
  compound: `fxck shite fuk fck fkn fkin fuq fuxk phuk fukc shit shyt shlt cunt cvnt kunt btch bytch beotch
    asshole arsehole azhole asshat asswipe arsewipe assface assclown asslick arselick
    dumbass dumbarse fatass dickface dickwad dickweed dicksuck cockhead cockface cockwomble
    pissoff knobhead nobhead knobend bellend pisshead cumshot cumslut cumdump douchebag butplug
    wetback raghead towelhead ziperhead poofter shemale mongoloid pedophile paedophile`,
  word: `jizz pussies cock tits tities tosser skank fk fking fked fker fuc fux sht facking focking porno
    paki spic spick gook coon wog darkie darky beaner pikey gypo spaz kafir chinky nigah niglet nigguh nlgger nlgga
    puta putain salope connard encule maricon gilipollas pendejo arschloch hurensohn fotze
    vafanculo stronzo caralho kurwa madarchod behenchod`,
};

/** Letters that obscenity's patterns may hold twice; any other repeat is collapsed. */
export const DOUBLED_LETTERS = 'beolsg';
const COLLAPSED = new RegExp(`([^${DOUBLED_LETTERS}])\\1+`, 'g');

export interface Entry {
  originalWord: string;
  reach?: Reach;
}

export const dataset = new DataSet<Entry>()
  .addAll(englishDataset as DataSet<Entry>)
  .removePhrasesIf(({metadata}) =>
    [...NOT_REFUSED_ALONE, ...REPLACED].includes(metadata?.originalWord ?? ''),
  );
for (const reach of ['anywhere', 'compound', 'word'] as const) {
  for (const word of wordsOf(OWN_PATTERNS[reach])) {
    dataset.addPhrase(phrase =>
      phrase
        .setMetadata({originalWord: word, reach})
        .addPattern(parseRawPattern(word.replace(COLLAPSED, '$1'))),
    );
  }
}

export function reachOf(entry: Entry | undefined): Reach {
  const {originalWord = '', reach} = entry ?? {};
  if (LIBRARY_REACH.anywhere.includes(originalWord)) {
    return 'anywhere';
  }
  return (
    reach ?? (LIBRARY_REACH.word.includes(originalWord) ? 'word' : 'compound')
  );
}

/** Words worth recognising with letters starred out or a gap inside. */
export const OFTEN_DISGUISED =
  wordsOf(`fuck fucking shit cunt bitch asshole arsehole wank twat
  bastard bollock dickhead cock pussy prick whore slut nigger nigga faggot retard
  pissoff tranny chink spastic bullshit motherfuck`);

// Both lists are compared after every repeated letter is collapsed to one.
export const COMPOUND_HEADS = `bull horse dog bat ape chicken pig dip jack dumb holy mother mutha
  motha cluster mind you your ur youre a is this dj total utter absolute little big fat stupid
  dirty cum man attention crack cam gob eat no oh pieceof loadof fullof`;
export const COMPOUND_TAILS = `head face faced hole bag bags show storm stain house load ton
  post talk wit wad stick tard ass waffle boy boi off you u up this that dj music song tune club
  bar night place`;
export const ENDINGS =
  's z d g gs io ios es ed er ers est y ie ies ier iest ing in ings ish ery o ot ots ation';

/** Ordinary words that happen to be a stem plus an ending. */
export const INNOCENT_WORDS = new Set(
  wordsOf(`shiite shiites shi'ite shi'ites shito ashit ashite who're snigger sniggers sniggered
    sniggering niggard niggardly niggardliness retardation fage fagin fager fago
    fuko fuke kunte kuntz kuntze shitterton shittu twatt twattle ngga wankie rapier rappe rapper
    rappers rapped felcher putta puttas`),
);
