import {foldText} from '@live-requests/domain/queue/songKey';

export interface Columns {
  title: number;
  artist: number;
  /** These are -1 where the file has no such column. */
  bpm: number;
  musicalKey: number;
  mode: number;
  startTime: number;
}

function headerKey(header: string): string {
  return foldText(header).replace(/[^\p{L}\p{N}\p{M}]/gu, '');
}

const headers = (list: string): string[] => list.split(', ').map(headerKey);

// Most specific first: beside "Title", a "Track" is a number and a "Name" a guest's.
const TITLE = headers(
  'track title, song title, track name, song name, title, titles, titel, titre, título, titolo, tytuł, ' +
    'Trackname, Track-Titel, Titel des Tracks, titre du morceau, nom du titre, título de la pista, título de pista, ' +
    'nombre de la canción, título da faixa, nome da faixa, titolo traccia, nome della traccia, nummernaam, ' +
    'låtens namn, parça adı, название, заголовок, назва, název, otsikko, tittel, başlık, cím, τίτλος, ' +
    'タイトル, トラックタイトル, トラック名, 曲名, 标题, 標題, 歌名, 제목, ' +
    'song, songs, canción, chanson, canzone, lied, música, låt, tune, ' +
    'name, nom, nombre, nome, naam, namn, navn, nazwa, 名前, 名称, 이름, track, tracks',
);
const ARTIST = headers(
  'artist, artists, artist name, artist names, track artist, song artist, artiste, artistes, artista, artistas, ' +
    'interpret, interpreten, Interpret:in, Künstler, Künstler:in, Künstlername, Künstlernamen, interprète, intérprete, ' +
    "artiest, artiesten, naam van artiest, nom(s) de l'artiste, nombre(s) del artista, nome(s) do artista, " +
    "nome dell'artista, artistens namn, wykonawca, artysta, umělec, esittäjä, kunstner, sanatçı, sanatçı adı, előadó, " +
    'исполнитель, артист, виконавець, καλλιτέχνης, アーティスト, アーティスト名, 艺术家, 藝術家, 艺人, 歌手, 아티스트, ' +
    'performer, singer, band, author, by',
);
const BPM = headers('bpm, tempo, beats per minute, ppm');
const MUSICAL_KEY = headers(
  'key, musical key, initial key, key text, camelot, tonality, Tonart, tonalité, clé, tonalidad, clave, tonalità, toonsoort, тональность, キー',
);

function findColumn(keys: string[], names: string[]): number {
  const name = names.find(candidate => keys.includes(candidate));
  return name === undefined ? -1 : keys.indexOf(name);
}

/** Where each field is, if this row is a header with a title and an artist. */
export function findColumns(row: string[]): Columns | undefined {
  // "Title (required)" and "Artist Name(s)" name the same columns as without brackets.
  const keys = row.map(header =>
    headerKey(header.replace(/\([^()]*\)\s*$/, '')),
  );
  const columns = {
    title: findColumn(keys, TITLE),
    artist: findColumn(keys, ARTIST),
    bpm: findColumn(keys, BPM),
    musicalKey: findColumn(keys, MUSICAL_KEY),
    mode: keys.indexOf('mode'),
    startTime: keys.indexOf('starttime'),
  };
  return columns.title < 0 || columns.artist < 0 ? undefined : columns;
}
