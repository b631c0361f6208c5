import {can, canUndo, type Dispatch, UNDO_HOURS, withProductNote} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';
import {Button, IconButton} from '../../components/Button';
import {Block, Facts, Heading, SectionHeader} from '../../components/Layout';
import {Notice} from '../../components/Notice';
import {Text} from '../../components/Text';
import {Loaded} from '../../containers/Loaded';
import {Screen} from '../../containers/Screen';
import {SendDocument} from '../../containers/SendDocument';
import {useOrder} from '../../hooks/useOpenOrders';
import {type Read, usePages, useRead} from '../../hooks/useRead';
import {useToldApart} from '../../hooks/useToldApart';
import {useWarehouses} from '../../hooks/useWarehouses';
import {useOffline, useWorkspace} from '../../hooks/useWorkspace';
import {type RouteProps, useAppNavigation} from '../../navigation/routes';
import {dotted} from '../../utils/formats';
import {productFacts, weightFacts} from '../../utils/goods';
import {carrierFacts} from '../../utils/vehicles';
import {slipText, UNDONE} from './dispatchTexts';
import {REGISTER_PAGE} from './RegisterScreen';

const TITLE = 'Slip';

/** Without a signal, the order or the register that led here may be the only copy. */
function useDispatch(id: string, orderId: string): Read<Dispatch> {
    const offline = useOffline();
    const read = useRead('getDispatch', {id});
    const order = useOrder(offline ? orderId : undefined).data;
    const register = usePages('listDispatches', offline ? {warehouseId: '', limit: REGISTER_PAGE} : null).data;
    const copies = [...(order?.dispatches ?? []), ...(register ?? [])];
    return {...read, data: read.data ?? copies.find(dispatch => dispatch.id === id)};
}

/** Why a dispatch that stands can no longer be undone. */
export function whyNotUndone({returnedSince}: Dispatch): string {
    return returnedSince
        ? 'Goods have come back on this order since, so this dispatch cannot be undone.'
        : `After ${UNDO_HOURS} hours, only an Administrator can undo a dispatch.`;
}

function Slip({dispatch, read}: {dispatch: Dispatch; read: Read<unknown>}): ReactElement {
    const {id, orderId, lines, undoneAt, customerPhone, orderNote} = useToldApart()(dispatch);
    const {member, company, formats} = useWorkspace();
    const navigation = useAppNavigation();
    const warehouse = useWarehouses().nameOf(dispatch.warehouseId);
    const undoable = canUndo(member, dispatch, new Date());
    const tooLate = !undoable && undoneAt === null && can(member, 'dispatch.undo', dispatch);
    // A photograph is read on another day, so the date is never "Today".
    const left = formats.fullMoment(dispatch.at);
    return (
        <Screen
            title={TITLE}
            read={read}
            actions={
                <>
                    <IconButton
                        label="Order"
                        icon="information-outline"
                        onPress={() => navigation.navigate('Order', {id: orderId})}
                    />
                    {undoable && (
                        <Button
                            label="Undo"
                            look="bare"
                            danger
                            onPress={() => navigation.navigate('UndoDispatch', {id, orderId})}
                        />
                    )}
                    <SendDocument iconOnly read={read} text={() => slipText({...dispatch, lines}, formats)} />
                </>
            }>
            <ScrollView>
                {undoneAt !== null && (
                    <Notice
                        strip
                        tone="wrong"
                        title={UNDONE}
                        text={dotted(`By ${dispatch.undoneByName}`, formats.moment(undoneAt), dispatch.undoReason)}
                    />
                )}
                <SectionHeader title={dispatch.number} total={left} note={dotted(company.name, warehouse)} />
                <Heading
                    name={dispatch.customerName}
                    reference={`${dotted(dispatch.customerLocality, customerPhone)}\n${dispatch.orderNumber}`.trim()}
                />
                <Block flush>
                    {!!orderNote && <Notice tone="info" text={orderNote} />}
                    <Facts
                        facts={[
                            ...productFacts(lines.map(withProductNote), formats),
                            ...weightFacts(lines, formats),
                            ...carrierFacts(dispatch),
                            {label: 'Sent by', value: dispatch.byName},
                        ]}
                    />
                    {tooLate && (
                        <Text kind="note" color="muted">
                            {whyNotUndone(dispatch)}
                        </Text>
                    )}
                </Block>
            </ScrollView>
        </Screen>
    );
}

export function SlipScreen({route: {params}}: RouteProps<'Slip'>): ReactElement {
    const read = useDispatch(params.id, params.orderId);
    return (
        <Loaded title={TITLE} reads={[read]}>
            {dispatch => <Slip dispatch={dispatch} read={read} />}
        </Loaded>
    );
}
