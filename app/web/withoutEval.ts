import {config} from 'zod';

// zod tries `new Function` as each schema is declared, which the server's Content-Security-Policy forbids. This is a
// module of its own so that it runs before any module that declares a schema.
config({jitless: true});
