export interface Song {
  title: string;
  artist: string;
}

export const songs: Song[] = (
  [
    ['Music Sounds Better with You', 'Stardust'],
    ['One More Time', 'Daft Punk'],
    ['Murder on the Dancefloor', 'Sophie Ellis-Bextor'],
    ['Levitating', 'Dua Lipa'],
    ['Show Me Love', 'Robin S.'],
    ['Pepas', 'Farruko'],
    ['Dancing On My Own', 'Robyn'],
    ['Levels', 'Avicii'],
    ['Crazy in Love', 'Beyoncé'],
    ['Mr. Brightside', 'The Killers'],
    ['Titanium', 'David Guetta'],
    ['We Found Love', 'Rihanna'],
    ['Blinding Lights', 'The Weeknd'],
    ['Gasolina', 'Daddy Yankee'],
    ['Dancing Queen', 'ABBA'],
    ['Latch', 'Disclosure'],
    ['Calm Down', 'Rema'],
    ['Losing It', 'Fisher'],
    ['September', 'Earth, Wind & Fire'],
    ['Hung Up', 'Madonna'],
    ['Insomnia', 'Faithless'],
    ['Temperature', 'Sean Paul'],
    ['Feel So Close', 'Calvin Harris'],
    ['Finally', 'CeCe Peniston'],
    ['Hey Ya!', 'Outkast'],
    ['Freed from Desire', 'Gala'],
    ['Good as Hell', 'Lizzo'],
    ['Padam Padam', 'Kylie Minogue'],
    ['Praise You', 'Fatboy Slim'],
    ['Rather Be', 'Clean Bandit'],
  ] as const
).map(([title, artist]) => ({title, artist}));
