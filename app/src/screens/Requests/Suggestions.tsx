import type {SongSuggestion} from '@live-requests/domain/library/types';
import {MAX_SONG_TEXT} from '@live-requests/domain/queue/limits';
import type {ReactElement} from 'react';
import {useSuggestSongsQuery} from '../../api/queue';
import {ListRow} from '../../components/display/ListRow';
import {RowGroup} from '../../components/display/RowGroup';
import {StatusChip} from '../../components/display/StatusChip';
import {useDebounced} from '../../hooks/useDebounced';
import {suggestionMark} from './wording';

const SHOWN = 4;

type Props = {
  eventId: string;
  typed: string;
  now: number;
  onPick: (song: SongSuggestion) => void;
};

/** A failed search shows nothing, since free typing always works. */
export const Suggestions = ({
  eventId,
  typed,
  now,
  onPick,
}: Props): ReactElement | null => {
  const q = useDebounced(typed.trim().slice(0, MAX_SONG_TEXT), 150);
  const skip = q.length < 2;
  const {data, isError} = useSuggestSongsQuery({eventId, q}, {skip});
  if (skip || isError || !data?.songs.length) {
    return null;
  }
  return (
    <RowGroup title="Suggestions">
      {data.songs.slice(0, SHOWN).map(song => {
        const mark = suggestionMark(song, now);
        return (
          <ListRow
            key={`${song.title}\n${song.artist}`}
            title={song.title}
            detail={song.artist}
            chevron={false}
            trailing={mark && <StatusChip {...mark} />}
            onPress={() => onPick(song)}
          />
        );
      })}
    </RowGroup>
  );
};
