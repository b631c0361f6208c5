import {type ReactElement, useState} from 'react';
import {ScrollView} from 'react-native';
import {Choices} from '../../components/Choices';
import {choicesOf} from '../../components/Fields';
import {Block, Facts, SectionHeader} from '../../components/Layout';
import {Row} from '../../components/Row';
import {Screen} from '../../containers/Screen';
import {useToday} from '../../hooks/useToday';
import {useWorkspace} from '../../hooks/useWorkspace';
import {DownloadButton} from './DownloadButton';
import {daysOf, SPAN_NAMES, type SpanName} from './spans';

const SHEETS = {
    Orders: 'Each line as it now stands, with its terms',
    'Dispatches and returns': 'Each line, with its vehicle',
    Payments: 'With who collected each',
    Balances: 'As of now, by how long they have been due',
    Stock: 'As of now, at each warehouse',
    'Day book': 'Every entry. A past day never changes',
    'Receipts and transfers': 'Each line, expected and received',
};

export function ExportScreen(): ReactElement {
    const {company} = useWorkspace();
    const [span, setSpan] = useState<SpanName>('thisMonth');
    const [from, to] = daysOf(span, useToday(), company.currency);
    const input = {from: from.toFormat('yyyy-MM-dd'), to: to.toFormat('yyyy-MM-dd')};
    return (
        <Screen
            title="Export"
            footer={<DownloadButton label="Download workbook" endpoint="downloadExport" input={input} />}>
            <ScrollView>
                <Block>
                    <Choices flush wrap label="Days" choices={choicesOf(SPAN_NAMES)} value={span} onChange={setSpan} />
                    <Facts
                        facts={[
                            {label: 'From', value: from.toFormat('d LLL yyyy')},
                            {label: 'To', value: to.toFormat('d LLL yyyy')},
                        ]}
                    />
                </Block>
                <SectionHeader title="In the workbook" />
                {Object.entries(SHEETS).map(([title, subtitle]) => (
                    <Row key={title} title={title} subtitle={subtitle} />
                ))}
            </ScrollView>
        </Screen>
    );
}
