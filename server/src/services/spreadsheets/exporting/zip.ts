import {Readable} from 'node:stream';
import {buffer} from 'node:stream/consumers';
import {pipeline} from 'node:stream/promises';
import {createGzip} from 'node:zlib';
import {Zip, type ZipInputFile} from 'fflate';

export type Content = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

const DEFLATED = 8;
const GZIP_HEADER_BYTES = 10;
const GZIP_TRAILER_BYTES = 8;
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
        const gzip = await pipeline(Readable.from(content), createGzip(COMPRESSION), buffer);
        // Between its header and its checksum and size, gzip holds just what a zip file does.
        const end = gzip.length - GZIP_TRAILER_BYTES;
        const [crc, size] = [gzip.readUInt32LE(end), gzip.readUInt32LE(end + 4)];
        const file: ZipInputFile = {filename, size, crc, compression: DEFLATED};
        zip.add(file);
        file.ondata?.(null, gzip.subarray(GZIP_HEADER_BYTES, end), true);
    }
    zip.end();
    return Buffer.concat(bytes);
}
