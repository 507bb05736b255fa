/** The same two songs as each program exports them, for tests. */
export const SAMPLE_SONGS = [
  {title: 'Déjà Vu', artist: 'Mara & The Tides'},
  {title: '007', artist: 'Night Shift'},
];

const utf16 = (text: string): Buffer => Buffer.from(`\ufeff${text}`, 'utf16le');

export const SAMPLES: Record<string, string | Buffer> = {
  'rekordbox.xml': `<?xml version="1.0" encoding="UTF-8"?>
<DJ_PLAYLISTS Version="1.0.0"><COLLECTION Entries="2">
<TRACK Name="Déjà Vu" Artist="Mara &amp; The Tides" AverageBpm="124.00" Tonality="Am" Location="file://localhost/secret/a.mp3"><TEMPO Bpm="99"/></TRACK>
<TRACK Name="007" Artist="Night Shift" AverageBpm="0.00" Tonality="" Comments="\u0001&#2;"/>
</COLLECTION><PLAYLISTS><NODE Name="ROOT"><TRACK Key="1"/></NODE></PLAYLISTS></DJ_PLAYLISTS>`,

  'rekordbox.txt': utf16(
    '#\tArtwork\tTrack Title\tArtist\tBPM\tKey\n1\t\tDéjà Vu\tMara & The Tides\t124.00\tAm\n2\t\t007\tNight Shift\n',
  ),

  'serato.csv': `"name","artist","start time","bpm","key"
"Friday set","","21:00","",""
"Déjà Vu","Mara & The Tides","21:01","124","Am"
"007","Night Shift","21:05","",""`,

  'traktor.nml': `<?xml version="1.0"?><NML VERSION="19"><COLLECTION>
<ENTRY TITLE="Déjà Vu" ARTIST="Mara &amp; The Tides"><LOCATION DIR="/:secret/:" FILE="a.mp3"/><ALBUM TITLE="Other"/><TEMPO BPM="124.000061"/><MUSICAL_KEY VALUE="21"/></ENTRY>
<ENTRY TITLE="007" ARTIST="Night Shift"/>
</COLLECTION><PLAYLISTS><NODE><PLAYLIST><ENTRY><PRIMARYKEY KEY="secret"/></ENTRY></PLAYLIST></NODE></PLAYLISTS></NML>`,

  'virtualdj.xml': `<VirtualDJ_Database Version="8.5">
<Song FilePath="D:/secret/a.mp3"><Tags Author="Mara &amp; The Tides" Title="Déjà Vu"/><Scan Bpm="0.483871" Key="Am"/></Song>
<Song FilePath="D:/secret/b.mp3"><Tags Author="Night Shift" Title="007"/></Song>
</VirtualDJ_Database>`,

  'virtualdj.vdjfolder': `<VirtualFolder>
<song path="D:/secret/a.mp3" artist="Mara &amp; The Tides" title="Déjà Vu" bpm="124.000" key="Am"/>
<song path="D:/secret/b.mp3" artist="Night Shift" title="007"/></VirtualFolder>`,

  'virtualdj.m3u': `#EXTVDJ:<artist>Mara & The Tides</artist><title>Déjà Vu</title><bpm>124</bpm><key>Am</key>
/secret/a.mp3
#EXTVDJ:<artist>Night Shift</artist><title>007</title>
/secret/b.mp3`,

  'virtualdj.csv':
    '\ufeffsep=,\r\n"Title","Artist","Bpm","Key"\r\n"Déjà Vu","Mara & The Tides","124.0","Am"\r\n"007","Night Shift","",""\r\n',

  'itunes.xml': `<?xml version="1.0"?>
<!DOCTYPE plist PUBLIC "-//Apple//DTD PLIST 1.0//EN" "PropertyList-1.0.dtd">
<plist><dict><key>Tracks</key><dict>
<key>1</key><dict><key>Name</key><string>Déjà Vu</string><key>Artist</key><string>Mara &#38; The Tides</string><key>BPM</key><integer>124</integer><key>Album Artist</key><string>Various</string></dict>
<key>2</key><dict><key>Compilation</key><true/><key>Name</key><string>007</string><key>Artist</key><string>Night Shift</string></dict>
</dict><key>Playlists</key><array><dict><key>Name</key><string>Library</string></dict></array></dict></plist>`,

  'itunes.txt': utf16(
    'Name\tArtist\tComposer\tLocation\rDéjà Vu\tMara & The Tides\t\t/secret/a.mp3\r007\tNight Shift\t\t\r',
  ).swap16(),

  'mixxx.csv':
    '"#","Album-Interpret","Interpret","Titel","BPM","Tonart"\n"1","Diverse","Mara & The Tides","Déjà Vu","124,0","Am"\n"2","","Night Shift","007","",""\n',

  'playlist.m3u8':
    '#EXTM3U\r\n#EXTINF:201,Mara & The Tides - Déjà Vu\r\nC:\\secret\\a.mp3\r\n\r\n#EXTINF:-1,Night Shift – 007\r\nb.mp3\r\n',

  'typed.csv':
    'Our wedding; the songs\n;;\nGuest name; ARTIST ;Song (required)\n\nAda; Mara & The Tides ; "Déjà  Vu"\n;;\nBo;Night Shift;007\n',
};
