import type {FastifyCompressOptions} from '@fastify/compress';

/** For a weak signal. What fits in a packet is left alone, and the quickest level gets most of the gain. */
export const COMPRESSION = {
    encodings: ['gzip'],
    threshold: 1024,
    zlibOptions: {level: 1},
    globalDecompression: false,
} satisfies FastifyCompressOptions;
