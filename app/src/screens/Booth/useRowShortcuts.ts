import type {BoothRequest} from '@live-requests/domain/queue/schemas';
import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useKeyboardShortcuts} from '../../services/device/useKeyboardShortcuts';
import type {Slot} from './arrange';
import type {Moves} from './useMoves';

export const SHORTCUTS_HINT =
  '↑ ↓ choose a row · P play · S skip · R reject · N up next · U undo';

interface Options {
  slots: readonly Slot[];
  moves: Moves;
  enabled: boolean;
  onReject(request: BoothRequest): void;
  onChoose(index: number): void;
}

/** Returns the chosen row's id. Keys act on that song, never on a position, which a boost could change. */
export const useRowShortcuts = ({
  slots,
  moves,
  enabled,
  onReject,
  onChoose,
}: Options): string | undefined => {
  const [chosenId, setChosenId] = useState<string>();
  const index = slots.findIndex(({request}) => request.id === chosenId);
  const chosen = slots[index]?.rank ? slots[index].request : undefined;
  const step = (by: number) => (): void => {
    const next = Math.max(0, index + by);
    if (slots[next]) {
      setChosenId(slots[next].request.id);
      onChoose(next);
    }
  };
  const focused = useIsFocused();
  useKeyboardShortcuts(
    {
      ArrowDown: step(1),
      ArrowUp: step(-1),
      ...(chosen && {
        p: () => moves.move({requestId: chosen.id, action: 'play'}),
        s: () => moves.move({requestId: chosen.id, action: 'skip'}),
        n: () =>
          moves.move({
            requestId: chosen.id,
            action: chosen.upNext ? 'uncue' : 'cue',
          }),
        r: () => onReject(chosen),
        u: () => moves.undo(chosen.id),
      }),
    },
    enabled && focused,
  );
  return chosenId;
};
