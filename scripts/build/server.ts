import {mkdirSync} from 'node:fs';
import {normalize} from 'node:path';
import {build} from 'esbuild';
import manifest from '../../package.json';
import {replaceOutput} from './output';

export async function buildServer(): Promise<void> {
    const {outputFiles} = await build({
        entryPoints: {'feed-erp': 'server/src/cli/main.ts'},
        outdir: 'dist',
        outExtension: {'.js': '.mjs'},
        chunkNames: 'chunks/[name]-[hash]',
        platform: 'node',
        target: 'node20',
        format: 'esm',
        bundle: true,
        // What is imported with import() stays out of memory until it is used.
        splitting: true,
        // The root package depends only on native modules, which cannot be bundled.
        external: Object.keys(manifest.dependencies),
        // Bundled CommonJS reaches Node's own modules through require().
        banner: {
            js: "import {createRequire as requireAt} from 'node:module'; const require = requireAt(import.meta.url);",
        },
        // Node keeps the source text in memory. Names stay, for the sake of stack traces.
        minifyWhitespace: true,
        minifySyntax: true,
        lineLimit: 500,
        // A dependency's manifest has a malformed field, which does no harm.
        logOverride: {'package.json': 'silent'},
        write: false,
    });
    const chunks = outputFiles.filter(file => !file.path.endsWith(normalize(manifest.bin['feed-erp'])));
    const command = outputFiles.filter(file => !chunks.includes(file));
    replaceOutput('dist/chunks', [...chunks, ...command], 0o755);
    // The server looks for this folder at start, also when only the server is built.
    mkdirSync('dist/web', {recursive: true});
}
