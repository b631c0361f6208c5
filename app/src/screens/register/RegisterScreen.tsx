import {cargoOf, type Dispatch, standingDispatches, vehicleKey} from '@feed-erp/domain';
import {type ReactElement, useMemo, useState} from 'react';
import {View} from 'react-native';
import {Glyph} from '../../components/Glyph';
import {Row} from '../../components/Row';
import {SearchBox} from '../../components/SearchBox';
import {Text} from '../../components/Text';
import {ItemList} from '../../containers/ItemList';
import {Screen} from '../../containers/Screen';
import {WarehouseChoices} from '../../containers/WarehouseChoices';
import {useDebounced} from '../../hooks/useDebounced';
import {usePages} from '../../hooks/useRead';
import {useWorkspace} from '../../hooks/useWorkspace';
import {type RouteProps, useAppNavigation} from '../../navigation/routes';
import {GUTTER, themedStyles, useColors} from '../../styles/theme';
import {dotted, type Formats} from '../../utils/formats';
import {byProduct, cargoFigures, describeCargo, listGoods} from '../../utils/goods';

const NOTHING = {title: 'Nothing has left yet', hint: 'Every dispatch is listed here, under its day and its truck.'};
const NO_MATCH = {
    title: 'No dispatch matches',
    hint: 'Try the last digits of a vehicle or a number, or part of a name.',
};

/** Its rows are large, and every change to an order fetches them again. */
export const REGISTER_PAGE = 15;

interface Entry {
    dispatch: Dispatch;
    /** On the first of a truck's dispatches, all of them. */
    truck?: Dispatch[];
}

/** Gathers each day's dispatches by vehicle, the one that left last first. */
function byTruck(dispatches: readonly Dispatch[], {dayKey}: Formats): Entry[] {
    const trucks = new Map<string, Dispatch[]>();
    for (const dispatch of dispatches) {
        const key = `${dayKey(dispatch.at)} ${vehicleKey(dispatch.vehicleNo)}`;
        trucks.set(key, [...(trucks.get(key) ?? []), dispatch]);
    }
    return [...trucks.values()].flatMap(truck =>
        truck.map((dispatch, index) => ({dispatch, truck: index ? undefined : truck})),
    );
}

function TruckHeader({truck, whole}: {truck: Dispatch[]; whole: boolean}): ReactElement {
    const styles = useStyles();
    const {primary} = useColors();
    const {formats} = useWorkspace();
    const drivers = [...new Set(truck.map(({driverName}) => driverName))].join(', ');
    const name = dotted(truck[0]?.vehicleNo, drivers);
    const total = whole ? describeCargo(cargoOf(standingDispatches(truck).flatMap(({lines}) => lines)), formats) : '';
    return (
        <View accessible role="group" aria-label={[name, total].filter(Boolean).join(', ')} style={styles.truck}>
            <Glyph name="truck" size={22} color={primary} />
            <View style={styles.words}>
                <Text kind="strong">{name}</Text>
                {total !== '' && <Text kind="label">{total}</Text>}
            </View>
        </View>
    );
}

function DispatchRow({dispatch}: {dispatch: Dispatch}): ReactElement {
    const {id, orderId, number, undoneAt} = dispatch;
    const {formats} = useWorkspace();
    const navigation = useAppNavigation();
    const figures = cargoFigures(dispatch, formats);
    return (
        <Row
            title={dispatch.customerName}
            subtitle={dotted(number, dispatch.customerLocality)}
            detail={dotted(formats.time(dispatch.at), listGoods(byProduct(dispatch.lines), formats))}
            {...(undoneAt === null && figures)}
            tags={[undoneAt !== null && {label: 'Undone', tone: 'wrong'}]}
            onPress={() => navigation.navigate('Slip', {id, orderId})}
        />
    );
}

export function RegisterScreen({route: {params}}: RouteProps<'Register'>): ReactElement {
    const {formats} = useWorkspace();
    const [warehouseId, setWarehouseId] = useState(params?.warehouseId ?? '');
    const [text, setText] = useState('');
    const q = useDebounced(text.trim()) || undefined;
    const read = usePages('listDispatches', {warehouseId, q, limit: REGISTER_PAGE});
    const entries = useMemo(() => read.data && byTruck(read.data, formats), [read.data, formats]);
    const days = new Map(read.pages?.flatMap(page => page.days).map(total => [total.day, total]));
    // A truck's total would be too low while more of its day is still to be loaded.
    const last = read.more && read.data?.[read.data.length - 1];
    const unfinishedDay = last && formats.dayKey(last.at);

    return (
        <Screen title="Register" read={read}>
            <SearchBox label="Search vehicle, dealer or number" onChange={setText} />
            <WarehouseChoices withAll value={warehouseId} onChange={setWarehouseId} />
            <ItemList
                read={{...read, data: entries}}
                empty={q ? NO_MATCH : NOTHING}
                keyOf={({dispatch}) => dispatch.id}
                dateOf={({dispatch}) => dispatch.at}
                summaryOf={([{dispatch}]) => {
                    const total = days.get(formats.dayKey(dispatch.at));
                    return total && {total: describeCargo(total, formats)};
                }}
                firstRows={5}>
                {({dispatch, truck}) => (
                    <>
                        {truck && <TruckHeader truck={truck} whole={formats.dayKey(dispatch.at) !== unfinishedDay} />}
                        <DispatchRow dispatch={dispatch} />
                    </>
                )}
            </ItemList>
        </Screen>
    );
}

const useStyles = themedStyles(colors => ({
    truck: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        paddingHorizontal: GUTTER,
        paddingVertical: 8,
        backgroundColor: colors.primaryTint,
    },
    words: {flex: 1},
}));
