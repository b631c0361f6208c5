// Usage: with-postgres.ts PROGRAM [ARGUMENT...]. Runs it with a throw-away cluster in FEED_TEST_DATABASE_URL.
import {startCluster} from './postgresCluster';
import {run} from './run';

const [program, ...args] = process.argv.slice(2) as [string, ...string[]];
run(program, args, {FEED_TEST_DATABASE_URL: (await startCluster()).url});
