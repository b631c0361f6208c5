import {Failure} from '../failure';

/** A database URL turns up in unexpected messages, such as the one for a mistyped option. */
export function withoutPasswords(text: string): string {
    return text.replace(/(:\/\/[^\s:/]*:)\S*@/g, '$1***@').replace(/(password=)[^\s&']+/gi, '$1***');
}

/** A Failure takes one line. Anything else is a fault in this program, and keeps its stack. */
export function printError(error: unknown): void {
    const text = error instanceof Failure ? error.message.replace(/\s+/g, ' ') : (error as Error).stack;
    console.error(`feed-erp: ${withoutPasswords(text ?? String(error))}`);
}
