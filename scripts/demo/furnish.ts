import {
  pay,
  requestSong,
  startNight,
  type Account,
  type Night,
} from '../../harness/scene';
import {songs} from './songs';

const CROWD_SIZE = 24;

/** The queue that the demo opens on. The first song is playing. */
const opening = [
  {supporters: 3},
  {supporters: 4, boostCents: 1000, note: 'For the birthday table'},
  {supporters: 2, boostCents: 500, isGuests: true},
  {supporters: 6},
  {supporters: 1, boostCents: 200, note: 'Our first dance'},
  {supporters: 3, isGuests: true},
  {supporters: 2},
  {supporters: 1},
];

export interface DemoNight {
  night: Night;
  dj: Account;
  staff: Account;
  display: Account;
  /** For a person to sign in as. The simulation leaves this account alone. */
  guest: Account;
  crowd: Account[];
}

/** A live night with its team, a crowd and a queue, all made through the API. */
export async function furnish(serverUrl: string): Promise<DemoNight> {
  const night = await startNight(serverUrl);
  const [dj, staff, display, guest, crowd] = await Promise.all([
    night.hire('dj', 'DJ'),
    night.hire('staff', 'Bar'),
    night.hire('display', 'TV'),
    night.guest('Guest'),
    Promise.all(
      Array.from({length: CROWD_SIZE}, (_, n) => night.guest(`Guest ${n + 1}`)),
    ),
  ]);

  let turn = 0;
  const nextFan = (): Account => crowd[turn++ % crowd.length]!;
  for (const [index, row] of opening.entries()) {
    const asker = row.isGuests ? guest : nextFan();
    const song = {...songs[index]!, note: row.note};
    const id = await requestSong(asker, night.event, song);
    for (let count = 1; count < row.supporters; count++) {
      await nextFan().post(`/requests/${id}/support`);
    }
    if (row.boostCents) await pay(asker, 'boost', id, row.boostCents);
    if (index === 0) await dj.post(`/requests/${id}/play`);
  }
  return {night, dj, staff, display, guest, crowd};
}
