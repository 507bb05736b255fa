// npm runs this after an install in the checkout, before a pack, and when it
// installs the package from a git URL.
import {buildAll} from './lib/build';
import {run} from './lib/processes';

await run('patch-package', ['--error-on-fail']);
await buildAll();
