import type {SkipReason} from '@live-requests/domain/library/types';

export const formatCount = (count: number): string => count.toLocaleString();

export const songCount = (count: number): string =>
  `${formatCount(count)} ${count === 1 ? 'song' : 'songs'}`;

export const skipWording: Record<SkipReason, {title: string; why: string}> = {
  duplicate: {
    title: 'Listed twice',
    why: 'Copies, and clean or radio edits, count as one song.',
  },
  no_artist: {title: 'No artist', why: 'Usually samples and loops.'},
  no_title: {title: 'No title', why: 'Add a title in your DJ program.'},
  no_tags: {
    title: 'No title or artist',
    why: 'File names are not read. Tag these tracks and export again.',
  },
  extra_cells: {
    title: 'More cells than columns',
    why: 'Put quotation marks around a name that holds a comma.',
  },
};

export const exportSteps = [
  {
    program: 'Rekordbox',
    steps: [
      'Choose File › Export Collection in xml format.',
      'For one playlist, right-click it and choose Export a playlist to a file (txt).',
    ],
  },
  {
    program: 'Serato',
    steps: [
      'Open History, and drag your crates into a session.',
      'Select that session, set Format to csv and press Export.',
    ],
  },
  {
    program: 'Traktor',
    steps: [
      'Pick collection.nml from Documents › Native Instruments › Traktor.',
      'For one playlist, right-click it and choose Export Playlist (NML).',
    ],
  },
  {
    program: 'VirtualDJ',
    steps: [
      'Pick database.xml from your VirtualDJ folder.',
      'For one folder or list, right-click it and export it as CSV or M3U.',
    ],
  },
  {
    program: 'iTunes / Music',
    steps: [
      'Choose File › Library › Export Library.',
      'For one playlist, choose Export Playlist, as XML or Unicode Text.',
    ],
  },
  {
    program: 'Mixxx',
    steps: [
      'Right-click a crate or playlist and choose Export.',
      'Save it as Text CSV.',
    ],
  },
  {
    program: 'Spreadsheet',
    steps: [
      'Name two columns Title and Artist. BPM and Key are optional.',
      'Save it as CSV UTF-8.',
    ],
  },
] as const;
