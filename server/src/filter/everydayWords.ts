import {wordsOf} from './span';

/** Words that often end a sentence, so a full stop after one is seldom the dot of an address. */
export const EVERYDAY_WORDS: ReadonlySet<string> = new Set(
  wordsOf(`about after again ago ahead alive all alone already also always amazing and another any anymore
    anyone anyway anywhere are around arrived away awesome babe babes baby back bad banger bangers bar bass
    bday be beat beats beautiful beer beers before best bestie better big birthday bit booth bored both
    bottle boy boys brilliant bro broke brother buddy busy bye cake came can cheers chill class classic
    close closed club cold come coming congrats congratulations cool crazy crew crowd cute dad dance
    dancefloor dancing darling day days dead did dj do done door doors down downstairs drink drinks drop
    drunk dude early easy else empty end engaged enough epic evening ever everybody everyone everything
    family fantastic far fast fine finally fire first floor food for forever free friday friend friends
    front full fun funny game gang girl girls go going gone good got great guy guys haha hahaha happy hard
    have he hello help her here hey hi high him hmm home honestly hot hour hours house how huge hungry hurry
    in incredible insane inside is it know ladies lads last late later leave leaving left legend legends life
    lights like line list lit live lmao lol long look lost lot loud louder love lovely low luck mad made man
    married mate maybe me midnight mine minute minutes mins mix mom moment more morning much mum music need
    never new next nice night nights no nope not nothing now off oh ok okay old omg on once one only oops open
    out outside over packed party people perfect place play playing please pls plz point proud queen queue
    quick ready real really remix request right rocks room round sad said saturday see seriously set she
    shot shots show sick sis sister slow so something song songs soon sorry sound stage start started
    stay still stop sure sweet table team thanks that them then there thing things think this tho though
    thx time times tired to today together tomorrow tonight too track true tune tunes two ugh unreal up
    upstairs us venue vibe vibes wait waiting want was water way we wedding week weekend welcome well
    what when where who why wife wild will win woah won woo work world wow wrong ya yay yeah year years yep
    yes yet yo you young yours
    hola gracias amor noche cumple cumpleanos fiesta bien vamos todos aqui amigo amiga amigos ciao grazie
    auguri merci salut bravo anniversaire soir danke hallo obrigado obrigada parabens`),
);
