import {useMemo} from 'react';
import {useDirectory} from '../../hooks/useDirectory';
import {type Read, usePages} from '../../hooks/useRead';
import {type KeptCustomer, toDirectoryCustomer} from '../../services/directory';

/** Every customer by name, or the matches for `text`, best first, from the device. */
export function useCustomers(text: string): Read<KeptCustomer[]> {
    const directory = useDirectory();
    const copy = directory.data;
    const wanted = text.trim();
    // A large company's first copy takes a while to fetch, so until then the server lists them.
    const listed = usePages('listCustomers', copy || directory.asOf ? null : {});
    const found = useMemo(() => (wanted ? copy?.search(wanted) : undefined), [copy, wanted]);
    const ids = found ?? copy?.idsByName;
    const data = useMemo(
        () => (ids || wanted ? ids?.flatMap(id => copy?.byId.get(id) ?? []) : listed.data?.map(toDirectoryCustomer)),
        [ids, wanted, copy, listed.data],
    );
    return {
        ...(copy || wanted || directory.asOf ? directory : listed),
        key: wanted,
        data,
        correctedFrom: found?.correctedFrom,
    };
}
