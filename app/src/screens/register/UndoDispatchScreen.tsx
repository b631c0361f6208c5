import {canUndo, type Dispatch, type OrderDetail} from '@feed-erp/domain';
import {type ReactElement, useState} from 'react';
import {Button} from '../../components/Button';
import {TextField} from '../../components/Fields';
import {Block, Facts, Heading, SectionHeader} from '../../components/Layout';
import {Notice} from '../../components/Notice';
import {Text} from '../../components/Text';
import {FormScreen} from '../../containers/FormScreen';
import {Loaded} from '../../containers/Loaded';
import {useBeforeWrite} from '../../hooks/useBeforeWrite';
import {useOrder} from '../../hooks/useOpenOrders';
import {useToldApart} from '../../hooks/useToldApart';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useWriteForm} from '../../hooks/useWriteForm';
import {type RouteProps, useAppNavigation} from '../../navigation/routes';
import {dotted} from '../../utils/formats';
import {productFacts} from '../../utils/goods';
import {vehicleOf} from '../../utils/vehicles';
import {OrderChanges} from '../orders/OrderChanges';
import {whyNotUndone} from './SlipScreen';

const TITLE = 'Undo dispatch';

interface Props {
    order: OrderDetail;
    dispatch: Dispatch;
}

function Form(current: Props): ReactElement {
    const {order, dispatch} = useBeforeWrite(current, 'undoDispatch', current.dispatch.id);
    const {member, formats, reads} = useWorkspace();
    const navigation = useAppNavigation();
    const tellApart = useToldApart();
    const [seenRevision, setSeenRevision] = useState(order.revision);
    const changed = order.revision > seenRevision;
    const undoable = canUndo(member, dispatch, new Date());
    const form = useWriteForm({
        endpoint: 'undoDispatch',
        subject: dispatch.id,
        values: {reason: ''},
        extraInput: () => ({expectedRevision: seenRevision}),
        label: () => `undoing of ${dispatch.number}`,
        onSaved(undone) {
            // The slip underneath must not offer Undo again while it is fetched.
            reads.setQueryData(['getDispatch', {id: undone.id}], undone);
            navigation.goBack();
        },
        blocked: changed || !undoable,
    });
    const reference = dotted(dispatch.number, vehicleOf(dispatch), formats.moment(dispatch.at));
    return (
        <FormScreen title={TITLE} form={form} submitLabel={TITLE} danger>
            <Heading name={dispatch.customerName} reference={reference} />
            <Block flush>
                <OrderChanges order={order} seenRevision={seenRevision}>
                    {undoable && (
                        <Button label="Carry on" look="outlined" onPress={() => setSeenRevision(order.revision)} />
                    )}
                </OrderChanges>
                {undoable ? (
                    <Text>
                        For goods that never left. If they went and came back, record a return on the order instead.
                    </Text>
                ) : (
                    <Notice
                        tone="wrong"
                        text={dispatch.undoneAt ? 'This dispatch has already been undone.' : whyNotUndone(dispatch)}
                    />
                )}
                <TextField name="reason" label="Reason" keypad="sentence" />
            </Block>
            <SectionHeader title="Back on hand, and reserved again" />
            <Block>
                <Facts facts={productFacts(tellApart(dispatch).lines, formats)} />
            </Block>
            <SectionHeader title={order.number} />
            <Block>
                <Facts
                    facts={[
                        {label: 'Order', value: 'Back in the queue'},
                        {label: 'Bill', value: `Stays ${formats.money(order.total)}`},
                    ]}
                />
            </Block>
        </FormScreen>
    );
}

export function UndoDispatchScreen({route: {params}}: RouteProps<'UndoDispatch'>): ReactElement {
    const read = useOrder(params.orderId);
    const dispatch = {...read, data: read.data?.dispatches.find(({id}) => id === params.id)};
    return (
        <Loaded title={TITLE} form reads={[read, dispatch]}>
            {(order, found) => <Form order={order} dispatch={found} />}
        </Loaded>
    );
}
