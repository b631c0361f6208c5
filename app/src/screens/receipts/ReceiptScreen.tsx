import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';
import {Button} from '../../components/Button';
import {Block, SectionHeader} from '../../components/Layout';
import {Loaded} from '../../containers/Loaded';
import {Notice} from '../../components/Notice';
import {Screen} from '../../containers/Screen';
import {useRead} from '../../hooks/useRead';
import {useWorkspace} from '../../hooks/useWorkspace';
import {type RouteProps, useAppNavigation} from '../../navigation/routes';
import {dotted} from '../../utils/formats';
import {statusTag} from './receiptTags';
import {ReceiptHeading, ReceiptLineRow} from './ReceiptParts';

export function ReceiptScreen({route: {params}}: RouteProps<'Receipt'>): ReactElement {
    const {formats} = useWorkspace();
    const navigation = useAppNavigation();
    const read = useRead('getReceipt', {id: params.id});
    return (
        <Loaded title="Receipt" reads={[read]}>
            {receipt => {
                const {id, status, decidedAt, decidedByName, rejectReason} = receipt;
                const {label, tone} = statusTag(status);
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
                                <ReceiptLineRow key={line.id} line={line} />
                            ))}
                        </ScrollView>
                    </Screen>
                );
            }}
        </Loaded>
    );
}
