import {type ImportResult, LIMITS, Problem} from '@feed-erp/domain';
import {fromByteArray} from 'base64-js';
import {useState} from 'react';
import {v4 as uuid} from 'uuid';
import type {ChosenFile} from '../../device/files';
import {useWorkspace} from '../../hooks/useWorkspace';
import type {ImportKind} from '../../navigation/routes';
import {messageOf} from '../../services/api';

const ENDPOINTS = {customers: 'importCustomers', products: 'importProducts'} as const;

/** A file that the server has read, and what saving it would do. */
interface CheckedFile {
    name: string;
    result: ImportResult;
    input: {file: string; warehouseId?: string; columns: Record<string, string | null>; clientRequestId: string};
}

interface Import {
    checked?: CheckedFile;
    busy: false | 'checking' | 'saving';
    failure?: string;
    /** It was sent and no answer came, so it may be saved. */
    unconfirmed: boolean;
    check(file: ChosenFile, warehouseId?: string): Promise<void>;
    /** Checks the file again, with this column as this field, or as nothing. */
    setColumn(letter: string, field: string | null): Promise<void>;
    /** Leaves out faulty rows if the check showed any. Gives what was saved, if it was. */
    save(): Promise<ImportResult | undefined>;
    reset(): void;
}

/**
 * A file is too large to keep among the device's unconfirmed writes. It need not be: one that is imported twice
 * changes nothing the second time.
 */
export function useImport(kind: ImportKind): Import {
    const {call} = useWorkspace();
    const [state, setState] = useState<Pick<Import, 'checked' | 'busy' | 'failure' | 'unconfirmed'>>({
        busy: false,
        unconfirmed: false,
    });
    const update = (changes: Partial<typeof state>): void =>
        setState(last => ({...last, busy: false, failure: undefined, ...changes}));

    // The fields that a column can be given are those of `kind`, which the endpoints' types cannot show.
    const send = (input: CheckedFile['input'], how: {dryRun?: boolean; skipFaults?: boolean}): Promise<ImportResult> =>
        call(ENDPOINTS[kind], {...input, ...how, columns: input.columns as Record<string, null>});

    async function preview(
        name: string,
        inputOf: () => Promise<Omit<CheckedFile['input'], 'clientRequestId'>>,
    ): Promise<void> {
        update({busy: 'checking'});
        try {
            const input = {...(await inputOf()), clientRequestId: uuid()};
            update({checked: {name, input, result: await send(input, {dryRun: true})}});
        } catch (error) {
            update({failure: messageOf(error)});
        }
    }

    async function check({name, size, read}: ChosenFile, warehouseId?: string): Promise<void> {
        if (size > LIMITS.importBytes) {
            return update({failure: `${name} is over ${LIMITS.importBytes / 1024 / 1024} MB. Import it in parts.`});
        }
        return preview(name, async () => ({file: fromByteArray(await read()), warehouseId, columns: {}}));
    }

    async function setColumn(letter: string, field: string | null): Promise<void> {
        if (state.checked) {
            const {name, input} = state.checked;
            const others = Object.entries(input.columns).map(([other, said]) => [other, said === field ? null : said]);
            await preview(name, async () => ({...input, columns: {...Object.fromEntries(others), [letter]: field}}));
        }
    }

    async function save(): Promise<ImportResult | undefined> {
        const {checked, busy} = state;
        if (!checked || busy) {
            return undefined;
        }
        update({busy: 'saving'});
        try {
            const result = await send(checked.input, {skipFaults: checked.result.faultCount > 0});
            // A colleague's change since the check can have put a row at fault.
            const failure = result.saved ? undefined : 'Not saved. A fault has arisen since the check.';
            update({checked: {...checked, result}, unconfirmed: false, failure});
            return result.saved ? result : undefined;
        } catch (error) {
            const refused = error instanceof Problem && error.status < 500 && !state.unconfirmed;
            update({unconfirmed: !refused, failure: `${refused ? 'Not saved' : 'Not confirmed'}. ${messageOf(error)}`});
            return undefined;
        }
    }

    return {...state, check, setColumn, save, reset: () => update({checked: undefined, unconfirmed: false})};
}
