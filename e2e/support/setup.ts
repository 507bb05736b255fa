import {ensureChromium} from '../../harness/chromium';
import {buildAll} from '../../scripts/lib/build';

export default async function setup(): Promise<void> {
  await Promise.all([ensureChromium(), buildAll()]);
}
