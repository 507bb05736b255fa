// npm run demo [-- --lan]: a furnished venue and a simulated crowd, on temporary data.
import {once} from 'node:events';
import {startServer} from '../../harness/server';
import {buildAll} from '../lib/build';
import {CROWD_MINUTES, runCrowd} from './crowd';
import {furnish, type DemoNight} from './furnish';

function announce(url: string, {night, ...team}: DemoNight): void {
  const signIns = Object.entries({
    Manager: night.manager,
    DJ: team.dj,
    Staff: team.staff,
    Display: team.display,
    Guest: team.guest,
  }).map(
    ([role, {email, password}]) => `  ${role.padEnd(9)}${email}  ${password}`,
  );
  console.log(`${night.event.title} is live at ${night.venue.name}.
  Join link    ${url}/j/${night.event.joinCode}
  DJ's screen  ${url}/booth/${night.venue.id}

Sign-ins (use a private window for a second role):
${signIns.join('\n')}

A simulated crowd requests and boosts for ${CROWD_MINUTES} minutes.
Ctrl+C stops the demo and deletes its data.`);
}

await buildAll();
const server = await startServer({
  args: ['--trial', ...process.argv.slice(2)],
  env: {PORT: process.env.PORT ?? '0'},
});
const stopping = new AbortController();
const stopped = once(stopping.signal, 'abort');
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => stopping.abort());
}

try {
  console.log(server.output().replace(/^\{.*\n/gm, ''));
  const demo = await furnish(server.url);
  announce(server.url, demo);
  await runCrowd(demo, stopping.signal);
  await stopped;
} catch (error) {
  // Ctrl+C reaches the server too, which fails any call under way.
  if (!stopping.signal.aborted) throw error;
} finally {
  await server.dispose();
}
