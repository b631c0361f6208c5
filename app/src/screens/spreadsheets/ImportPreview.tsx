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

function Summary({name, result}: {name: string; result: ImportResult}): ReactElement {
    const {formats} = useWorkspace();
    const {faults, faultCount, balanceTotal, notes, columns, ignoredColumns, firstRows} = result;
    const listed = faults.length < faultCount ? `The first ${faults.length} are` : 'Each is';
    return (
        <>
            <Heading name={name} />
            <Block flush>
                {faultCount > 0 && (
                    <Notice
                        tone="wrong"
                        title={`${counted(faultCount, 'fault')}, so nothing can be saved`}
                        text={`${listed} listed below. Correct the rows, and check them again.`}
                    />
                )}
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
            {faultCount > 0 && <SectionHeader title="Faults" />}
        </>
    );
}

function renderFault({item: {row, column, message}}: {item: ImportFault}): ReactElement {
    return <Row icon="alert-circle-outline" title={dotted(`Row ${row}`, column)} subtitle={message} />;
}

/** What the server made of a file, before anything is saved. */
export function ImportPreview(props: {name: string; result: ImportResult}): ReactElement {
    return (
        <FlatList data={props.result.faults} renderItem={renderFault} ListHeaderComponent={<Summary {...props} />} />
    );
}
