import {type ReactElement, useState} from 'react';
import {Choices} from '../../components/Choices';
import {SearchBox} from '../../components/SearchBox';
import {Screen} from '../../containers/Screen';
import {useDebounced} from '../../hooks/useDebounced';
import {usePages} from '../../hooks/useRead';
import {PaymentList} from './PaymentList';

const COLLECTORS = [
    {value: 'all', label: 'All'},
    {value: 'mine', label: 'Mine'},
] as const;

const NO_MATCH = {title: 'No payment matches', hint: 'Try the customer, the reference or the order number.'};
const NONE_OF_MINE = {title: 'You have recorded no payments', hint: 'Choose All to see those of your colleagues.'};

export function PaymentsScreen(): ReactElement {
    const [text, setText] = useState('');
    const [collector, setCollector] = useState<'all' | 'mine'>('all');
    const q = useDebounced(text.trim());
    const mine = collector === 'mine';
    const read = usePages('listPayments', {...(q && {q}), ...(mine && {mine: 'true'})});
    const unsearched = mine ? NONE_OF_MINE : undefined;
    return (
        <Screen title="Payments" read={read}>
            <SearchBox label="Search customer or reference" onChange={setText} />
            <Choices label="Collected by" choices={COLLECTORS} value={collector} onChange={setCollector} />
            <PaymentList read={read} days={read.pages?.flatMap(page => page.days)} empty={q ? NO_MATCH : unsearched} />
        </Screen>
    );
}
