import {isAmendable, isOpen, type OrderDetail} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Spread} from '../../components/Layout';
import {Notice} from '../../components/Notice';
import {Loaded} from '../../containers/Loaded';
import {useBeforeWrite} from '../../hooks/useBeforeWrite';
import {useOrder} from '../../hooks/useOpenOrders';
import {useWorkspace} from '../../hooks/useWorkspace';
import type {ModalRoutes, RouteProps} from '../../navigation/routes';
import {OrderChanges} from '../orders/OrderChanges';
import {BookingForm} from './BookingForm';
import {useAmendment} from './useAmendment';

type Props = ModalRoutes['ChangeOrder'] & {title: string; current: OrderDetail};

function Form({title, current, productId, billOnly}: Props): ReactElement {
    const order = useBeforeWrite(current, 'amendOrder', current.id);
    const {form, seenRevision, conflicts, settle} = useAmendment(order, billOnly);
    const {member} = useWorkspace();
    const open = billOnly ? isAmendable(order.status, member.role) : isOpen(order.status);
    const [first, second] = form.draft.lines;
    const kept = conflicts.length > 0 ? undefined : 'What you typed is kept below.';
    const news = (
        <>
            <OrderChanges
                strip
                order={order}
                seenRevision={seenRevision}
                advice={open ? kept : 'It can no longer be changed.'}
            />
            {open &&
                conflicts.map(({message, waysOut}) => (
                    <Notice key={message} strip tone="wrong" text={message}>
                        <View style={styles.waysOut}>
                            <Spread>
                                {waysOut.map(({edits, ...words}) => (
                                    <Button
                                        key={words.label}
                                        {...words}
                                        look="outlined"
                                        grow
                                        onPress={() => settle(edits)}
                                    />
                                ))}
                            </Spread>
                        </View>
                    </Notice>
                ))}
        </>
    );
    return (
        <BookingForm
            form={form}
            title={title}
            billOnly={billOnly}
            submitLabel="Review change"
            disabled={!open}
            notice={!form.write.pending && news}
            focusedId={productId ?? (second ? undefined : first?.productId)}
        />
    );
}

export function ChangeOrderScreen({route: {params}}: RouteProps<'ChangeOrder'>): ReactElement {
    const title = params.billOnly ? 'Correct the bill' : 'Change order';
    return (
        <Loaded title={title} modal reads={[useOrder(params.id)]}>
            {order => <Form {...params} title={title} current={order} />}
        </Loaded>
    );
}

const styles = StyleSheet.create({waysOut: {width: '100%'}});
