import {canUndo, type Dispatch, isOpen, type OrderDetail, standingDispatches} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {SectionHeader, Spread} from '../../components/Layout';
import {PhoneLink} from '../../components/PhoneLink';
import {Row} from '../../components/Row';
import {Text} from '../../components/Text';
import {useWarehouses} from '../../hooks/useWarehouses';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useAppNavigation} from '../../navigation/routes';
import {GUTTER, hairline, themedStyles} from '../../styles/theme';
import {dotted} from '../../utils/formats';
import {describeGoods} from './describeGoods';

function DispatchRow({dispatch}: {dispatch: Dispatch}): ReactElement {
    const {member, formats} = useWorkspace();
    const navigation = useAppNavigation();
    const {id, orderId, number, collected, undoneAt} = dispatch;
    const goods = describeGoods(dispatch.bags, dispatch.kg, formats);
    return (
        <Row
            icon={collected ? 'tractor' : 'truck-outline'}
            title={collected ? `${goods} collected` : `${goods} on ${dispatch.vehicleNo}`}
            subtitle={`${dotted(dispatch.driverName, formats.moment(dispatch.at))}\nSlip ${number}`}
            tags={[!!undoneAt && {label: 'Undone', tone: 'plain'}]}
            action={
                canUndo(member, dispatch, new Date()) && (
                    <Button
                        label="Undo"
                        spoken={`Undo ${number}`}
                        look="bare"
                        onPress={() => navigation.navigate('UndoDispatch', {id, orderId})}
                    />
                )
            }
            onPress={() => navigation.navigate('Slip', {id, orderId})}
        />
    );
}

function latestDispatch(order: OrderDetail): Dispatch | undefined {
    return standingDispatches(order.dispatches).pop();
}

/** Where the goods are: on the last vehicle that left, and what still waits at the warehouse. */
export function Whereabouts({order}: {order: OrderDetail}): ReactElement | null {
    const {formats} = useWorkspace();
    const styles = useStyles();
    const warehouse = useWarehouses().nameOf(order.warehouseId) ?? 'the warehouse';
    const latest = latestDispatch(order);
    const waiting = isOpen(order.status);
    const day = order.deliverOn && `Deliver ${formats.date(order.deliverOn)}`;
    const late = waiting && !!order.deliverOn && order.deliverOn < formats.dayKey(Date.now());
    return latest || waiting || order.note ? (
        <>
            <SectionHeader title="Delivery" />
            {latest && <DispatchRow dispatch={latest} />}
            {!!latest?.driverPhone && (
                <View style={styles.driver}>
                    <Spread>
                        <Text color="muted">Driver's phone</Text>
                        <PhoneLink phone={latest.driverPhone} />
                    </Spread>
                </View>
            )}
            {waiting && (
                <Row
                    icon="warehouse"
                    title={`${describeGoods(order.remainingBags, order.remainingKg, formats)} waiting at ${warehouse}`}
                    subtitle={day || undefined}
                    tags={[late && {label: 'Late', tone: 'wrong'}]}
                />
            )}
            {!!order.note && <Row icon="note-text-outline" title={order.note} />}
        </>
    ) : null;
}

/** The dispatches that `Whereabouts` leaves out, newest first. */
export function OtherDispatches({order}: {order: OrderDetail}): ReactElement {
    const latest = latestDispatch(order);
    const others = order.dispatches.filter(dispatch => dispatch !== latest).reverse();
    return (
        <>
            {others.length > 0 && <SectionHeader title={latest ? 'Other dispatches' : 'Dispatches'} />}
            {others.map(dispatch => (
                <DispatchRow key={dispatch.id} dispatch={dispatch} />
            ))}
        </>
    );
}

const useStyles = themedStyles(colors => ({driver: {paddingHorizontal: GUTTER, ...hairline(colors)}}));
