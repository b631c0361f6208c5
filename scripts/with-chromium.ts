// Usage: with-chromium.ts PROGRAM [ARGUMENT...]. Runs it with a browser's path in FEED_CHROMIUM.
import {ensureChromium} from './chromium';
import {run} from './run';

const [program, ...args] = process.argv.slice(2) as [string, ...string[]];
run(program, args, {FEED_CHROMIUM: ensureChromium()});
