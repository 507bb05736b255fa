import {oneOf} from './span';

// In these lists an underscore stands for the gap between two words.

const INSULTED =
  oneOf(`you u ya you're youre ur such what what's total complete absolute utter
  massive being is he's she's hes shes`);
const ARTICLE = oneOf('a an');

/** Mild words and names that become strong in these phrases. */
export const STRONG_PHRASES = new RegExp(
  `\\b${oneOf(`(?:suck|sucks|sucking|lick|eat|ride)_(?:my|a|his|your|ur|this|some)_(?:big_)?(?:d[i1!*]ck|balls|ass|arse)s?
    ${INSULTED}_${ARTICLE}_(?:\\w{1,10}_)?d[i1!*]ck(?=$|[^a-z'\\s]|_[^a-z]|_(?:and|to|for|about|mate|man|tonight|lol|he|she|you|i)\\b)
    (?:you(?<!(?:love|thank|miss|to|for|see|of|with)_you)|stupid|absolute|total|your|ur)_d[i1!*]cks?(?!'s)
    (?:big|small|tiny|limp)_dicks? dick_(?:pics?|heads?|move) dumb_ass
    p+[i1!*]+[s$5]{2,}_?of+ up_your_(?:ass|arse) (?:jerk|jack)(?:ing)?_off blow_jobs?
    cum(?:ming)?_(?:on|in|inside|over)_(?:my|me|your|her|his|you) anal_sex
    kill_(?:yourself|urself) batty_(?:boy|man) porch_monkeys? ching_chong rag_heads? towel_heads?
    heil_hitler sieg_heil`).replaceAll('_', ' ')}\\b`,
  'g',
);

/** Names, drinks, places and other languages that hold a refused word. */
export const INNOCENT_PHRASES = new RegExp(
  `\\b${oneOf(`porn_?stars? (?:food|gear)_porn blow_?jobs?_(?:shots?|shooters?) (?:round|tray)_of_blow_?jobs
    wet_pussy_shots? pussy_?(?:cats?|riot|galore|willows?|foot) red_?headed_sluts?
    suffering_bastards? (?:fat|arrogant)_bastard_(?:wine|ale|chardonnay|merlot) ol'?d?_dirty_bastard bitches_brew
    cock_(?:inn|tavern|and_bull|&_bull|n_bull|sparrer|robin|a_doodle|a_leekie|tails?|up) (?:fighting|old|de|mr|mrs)_cock
    (?:blue|great|coal)_tits (?:van|offa's|devil's|mr|mrs|ms|dr|greg)_dykes? dyke_(?:road|march)
    maine_coons? (?:mr|mrs|ms|miss|dr|senator)_(?:coons?|cocks|negro) (?:coons|cocks|dykes?)_family spick?_(?:and|&|n)_span chinks?_(?:of|in_the|in_his|in_her|in_my|your_glass(?:es)?|glasses)
    kaffir_limes? (?:en|de|du|le|mon|ton)_retard (?:ar|tar|tog|till|ta|er|snart|helt|aldrig)_slut
    (?:el|de|en|y|lo|rio|gato|perro|ron|cafe|vestido|traje|pelo|color|mar|te|cerro|toro|oro|chocolate|vodka|ruso|joey)_negro
    (?:ojos|ojitos|los)_negros (?:cumple|cumpleanos|felicidades|quiero|vamos|hola|gracias)_kike
    rape_(?:seed|a_la|al) (?:fromage|gruyere|de)_rape (?:pin|finger)_pricks? pricks?_(?:up|of_conscience|my_finger)
    (?:is|was|wordt)_'?t_wat (?:the|and|easy|rockafeller)_skank (?:prvi|dva|tri|sto|vise|puno|mnogo|hiljadu)_puta
    wan_k(?:ing|in)`)
    .replaceAll('_?', '[ -]?')
    .replaceAll('_', '[ ,.-]{1,2}')}\\b`,
  'g',
);
