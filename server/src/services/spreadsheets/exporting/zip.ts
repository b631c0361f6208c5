import {Readable} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import {crc32, createDeflateRaw} from 'node:zlib';
import {Zip, type ZipInputFile} from 'fflate';

export type Content = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

const DEFLATED = 8;
/** The compressor's thread waits for this one after each chunk, so a chunk holds all that a batch comes to. */
const COMPRESSION = {level: 1, chunkSize: 1024 * 1024};

/** Each file is compressed on another thread while the rest of it is being made. */
export async function zipFiles(files: [name: string, Content][]): Promise<Buffer> {
    const bytes: Uint8Array[] = [];
    const zip = new Zip((error, chunk) => {
        if (error) {
            throw error;
        }
        bytes.push(chunk);
    });
    for (const [filename, content] of files) {
        const file: ZipInputFile = {filename, size: 0, crc: 0, compression: DEFLATED};
        zip.add(file);
        await pipeline(
            Readable.from(content).on('data', (chunk: Uint8Array) => {
                file.size += chunk.length;
                file.crc = crc32(chunk, file.crc);
            }),
            createDeflateRaw(COMPRESSION),
            async compressed => {
                for await (const chunk of compressed) {
                    file.ondata?.(null, chunk, false);
                }
            },
        );
        file.ondata?.(null, new Uint8Array(), true);
    }
    zip.end();
    return Buffer.concat(bytes);
}
