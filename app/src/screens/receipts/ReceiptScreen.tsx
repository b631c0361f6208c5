import type {ReceiptLine} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';
import {Button} from '../../components/Button';
import {Block, SectionHeader} from '../../components/Layout';
import {Loaded} from '../../containers/Loaded';
import {Notice} from '../../components/Notice';
import {Row} from '../../components/Row';
import {Screen} from '../../containers/Screen';
import {useRead} from '../../hooks/useRead';
import {useWorkspace} from '../../hooks/useWorkspace';
import {type RouteProps, useAppNavigation} from '../../navigation/routes';
import {dotted} from '../../utils/formats';
import {RECEIPT_TAGS} from './receiptTags';
import {ReceiptHeading} from './ReceiptParts';

function Line({line: {productName, unit, expectedQty, receivedQty}}: {line: ReceiptLine}): ReactElement {
    const {quantity, measure} = useWorkspace().formats;
    const differs = receivedQty !== null && receivedQty !== expectedQty;
    return (
        <Row
            title={productName}
            figure={measure(receivedQty ?? expectedQty, unit)}
            expected={differs ? quantity(expectedQty) : undefined}
            figureTone={differs ? 'attention' : undefined}
            caption={receivedQty === null ? 'expected' : 'received'}
        />
    );
}

export function ReceiptScreen({route: {params}}: RouteProps<'Receipt'>): ReactElement {
    const {formats} = useWorkspace();
    const navigation = useAppNavigation();
    const read = useRead('getReceipt', {id: params.id});
    return (
        <Loaded title="Receipt" reads={[read]}>
            {receipt => {
                const {id, status, decidedAt, decidedByName, rejectReason} = receipt;
                const {label, tone} = RECEIPT_TAGS[status];
                return (
                    <Screen
                        title="Receipt"
                        read={read}
                        footer={
                            status === 'pending' && (
                                <Button label="Receive" onPress={() => navigation.navigate('Receive', {id})} />
                            )
                        }>
                        <ScrollView>
                            <ReceiptHeading receipt={receipt} />
                            {!!decidedAt && (
                                <Block flush>
                                    <Notice
                                        tone={tone}
                                        text={dotted(
                                            `${label} by ${decidedByName}`,
                                            formats.moment(decidedAt),
                                            rejectReason,
                                        )}
                                    />
                                </Block>
                            )}
                            <SectionHeader title="Products" />
                            {receipt.lines.map(line => (
                                <Line key={line.id} line={line} />
                            ))}
                        </ScrollView>
                    </Screen>
                );
            }}
        </Loaded>
    );
}
