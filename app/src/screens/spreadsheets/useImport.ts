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
    input: {file: string; warehouseId?: string; clientRequestId: string};
}

interface Import {
    checked?: CheckedFile;
    busy: boolean;
    failure?: string;
    /** It was sent and no answer came, so it may be saved. */
    unconfirmed: boolean;
    check(file: ChosenFile, warehouseId?: string): Promise<void>;
    /** Gives what was saved, if it was. */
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

    async function check({name, size, read}: ChosenFile, warehouseId?: string): Promise<void> {
        if (size > LIMITS.importBytes) {
            return update({failure: `${name} is over ${LIMITS.importBytes / 1024 / 1024} MB. Import it in parts.`});
        }
        update({busy: true});
        try {
            const input = {file: fromByteArray(await read()), warehouseId, clientRequestId: uuid()};
            update({checked: {name, input, result: await call(ENDPOINTS[kind], {...input, dryRun: true})}});
        } catch (error) {
            update({failure: messageOf(error)});
        }
    }

    async function save(): Promise<ImportResult | undefined> {
        const {checked, busy} = state;
        if (!checked || busy) {
            return undefined;
        }
        update({busy: true});
        try {
            const result = await call(ENDPOINTS[kind], checked.input);
            // A colleague's change since the check can have put a row at fault.
            update({checked: {...checked, result}, unconfirmed: false});
            return result.saved ? result : undefined;
        } catch (error) {
            const refused = error instanceof Problem && error.status < 500 && !state.unconfirmed;
            update({unconfirmed: !refused, failure: `${refused ? 'Not saved' : 'Not confirmed'}. ${messageOf(error)}`});
            return undefined;
        }
    }

    return {...state, check, save, reset: () => update({checked: undefined, unconfirmed: false})};
}
