import {getSystemErrorMap} from 'node:util';
import {Problem} from '@feed-erp/domain';

/** Something that the operator can put right. The command prints its message alone, with no stack. */
export class Failure extends Error {}

/** An error's cause in words, such as "permission denied". */
export function reasonOf(error: unknown): string {
    if (error instanceof AggregateError) {
        return reasonOf(error.errors[0]);
    }
    if (!(error instanceof Error)) {
        return String(error);
    }
    if (error instanceof Problem && error.cause) {
        return reasonOf(error.cause);
    }
    return getSystemErrorMap().get((error as NodeJS.ErrnoException).errno ?? 0)?.[1] ?? error.message;
}

/** Runs `work`. If it throws anything but a Failure, the Failure is `what`, followed by the reason. */
export async function attempt<Result>(what: string, work: () => Result | Promise<Result>): Promise<Result> {
    try {
        return await work();
    } catch (error) {
        throw error instanceof Failure ? error : new Failure(`${what}: ${reasonOf(error)}`, {cause: error});
    }
}
