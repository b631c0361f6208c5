// Usage: node-tests.ts FOLDER... Runs each *.test.ts below them, which Node 20's runner cannot find by itself.
import {availableParallelism} from 'node:os';
import {filesUnder} from './files';
import {run} from './run';

const files = process.argv
    .slice(2)
    .flatMap(folder => filesUnder(folder))
    .filter(file => file.endsWith('.test.ts'));

run(process.execPath, [
    '--import=tsx',
    '--test',
    '--test-reporter=spec',
    `--test-concurrency=${availableParallelism()}`,
    // For a whole file. It only turns a hang into a failure.
    '--test-timeout=600000',
    ...files,
]);
