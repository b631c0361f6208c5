import type {Fact} from '../components/Layout';

type Line = string | Fact | false | null | undefined;

/** Plain text for a chat, where columns would not line up. Lines that are missing are left out, as are empty paragraphs. */
export function paragraphs(...all: Line[][]): string {
    return all
        .map(lines =>
            lines
                .flatMap(line => line || [])
                .map(line => (typeof line === 'string' ? line : `${line.label}: ${line.value}`))
                .join('\n'),
        )
        .filter(Boolean)
        .join('\n\n');
}
