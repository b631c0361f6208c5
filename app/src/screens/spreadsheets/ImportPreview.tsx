import {canSkipFaults, type ImportFault, type ImportResult} from '@feed-erp/domain';
import {type ReactElement, useState} from 'react';
import {FlatList} from 'react-native';
import {Block, Facts, Heading, SectionHeader} from '../../components/Layout';
import {Notice} from '../../components/Notice';
import {Row} from '../../components/Row';
import {useWorkspace} from '../../hooks/useWorkspace';
import {counted, dotted} from '../../utils/formats';
import {type ColumnsProps, ImportColumns} from './ImportColumns';

const OUTCOMES: Record<string, string> = {added: 'new', updated: 'updated', unchanged: 'unchanged'};
/** A column taken for the wrong thing puts every row at fault, and must still be within reach. */
const FIRST_FAULTS = 3;

function Summary({result}: {result: ImportResult}): ReactElement {
    const {formats} = useWorkspace();
    const {balanceTotal, fileTotal, notes} = result;
    const rows = fileTotal?.amount === balanceTotal ? 'The balances' : 'With those not taken, the balances';
    return (
        <Block>
            <Facts
                facts={[
                    {label: 'New', value: String(result.added)},
                    {label: 'Updated', value: String(result.updated)},
                    {label: 'Unchanged', value: String(result.unchanged)},
                    balanceTotal !== null && {
                        label: 'Total of the balances',
                        value: formats.money(balanceTotal),
                        strong: true,
                    },
                ]}
            />
            {fileTotal?.agrees && (
                <Notice
                    tone="good"
                    text={`${rows} add up to the file's own total, ${formats.money(fileTotal.amount)}.`}
                />
            )}
            {notes.map(note => (
                <Notice key={note} tone="info" text={note} />
            ))}
        </Block>
    );
}

function FaultNotice({result}: {result: ImportResult}): ReactElement {
    const faults = counted(result.faultCount, 'fault');
    const mend = 'Correct the file, or tap a column below to say what it is.';
    if (canSkipFaults(result)) {
        return <Notice strip tone="attention" title={faults} text={`${mend} Or import the rest.`} />;
    }
    const cause = result.fileTotal?.agrees === false ? "The file's own total disagrees" : faults;
    return <Notice strip tone="wrong" title={`${cause}, so nothing can be saved`} text={mend} />;
}

function renderFault({item: {row, column, message}}: {item: ImportFault}): ReactElement {
    return <Row icon="alert-circle-outline" title={dotted(`Row ${row}`, column)} subtitle={message} />;
}

/** What the server made of a file, before anything is saved. Faults come first. */
export function ImportPreview({name, ...columns}: ColumnsProps & {name: string}): ReactElement {
    const [allFaults, setAllFaults] = useState(false);
    const {result} = columns;
    const {faults, firstRows} = result;
    const listed = allFaults ? faults : faults.slice(0, FIRST_FAULTS);
    const header = (
        <>
            <Heading name={name} />
            {faults.length > 0 && <FaultNotice result={result} />}
        </>
    );
    const footer = (
        <>
            {listed.length < faults.length && (
                <Row
                    title={`Show ${counted(faults.length - listed.length, 'more fault')}`}
                    cue="chevron-down"
                    onPress={() => setAllFaults(true)}
                />
            )}
            <Summary result={result} />
            <ImportColumns {...columns} />
            {firstRows.length > 0 && <SectionHeader title="First rows, as they will be saved" />}
            {firstRows.map(row => (
                <Row key={row.row} title={row.name} subtitle={dotted(...row.details)} caption={OUTCOMES[row.outcome]} />
            ))}
        </>
    );
    return (
        <FlatList data={listed} renderItem={renderFault} ListHeaderComponent={header} ListFooterComponent={footer} />
    );
}
