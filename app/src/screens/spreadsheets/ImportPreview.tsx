import type {ImportFault, ImportResult} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {FlatList} from 'react-native';
import {Block, Facts, Heading, SectionHeader} from '../../components/Layout';
import {Notice} from '../../components/Notice';
import {Row} from '../../components/Row';
import {Text} from '../../components/Text';
import {useWorkspace} from '../../hooks/useWorkspace';
import {counted, dotted} from '../../utils/formats';

const OUTCOMES: Record<string, string> = {added: 'new', updated: 'updated', unchanged: 'unchanged'};

function Summary({result}: {result: ImportResult}): ReactElement {
    const {formats} = useWorkspace();
    const {balanceTotal, notes, columns, ignoredColumns, firstRows} = result;
    return (
        <>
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
                {notes.map(note => (
                    <Notice key={note} tone="info" text={note} />
                ))}
            </Block>
            <SectionHeader title="Columns" />
            <Block>
                <Facts facts={columns.map(({header, field}) => ({label: header || 'No header', value: field}))} />
                {ignoredColumns.length > 0 && <Text color="muted">Ignored: {ignoredColumns.join(', ')}</Text>}
            </Block>
            {firstRows.length > 0 && <SectionHeader title="First rows, as they will be saved" />}
            {firstRows.map(row => (
                <Row key={row.row} title={row.name} subtitle={dotted(...row.details)} caption={OUTCOMES[row.outcome]} />
            ))}
        </>
    );
}

function renderFault({item: {row, column, message}}: {item: ImportFault}): ReactElement {
    return <Row icon="alert-circle-outline" title={dotted(`Row ${row}`, column)} subtitle={message} />;
}

/** What the server made of a file, before anything is saved. Faults come first. */
export function ImportPreview({name, result}: {name: string; result: ImportResult}): ReactElement {
    const {faults, faultCount} = result;
    const listed = faults.length < faultCount ? `the first ${faults.length}, listed here` : 'the rows listed here';
    const header = (
        <>
            <Heading name={name} />
            {faultCount > 0 && (
                <Notice
                    strip
                    tone="wrong"
                    title={`${counted(faultCount, 'fault')}, so nothing can be saved`}
                    text={`Correct ${listed}, and check again.`}
                />
            )}
        </>
    );
    return (
        <FlatList
            data={faults}
            renderItem={renderFault}
            ListHeaderComponent={header}
            ListFooterComponent={<Summary result={result} />}
        />
    );
}
