import {type Dispatch, standingDispatches, weigh} from '@feed-erp/domain';
import {type ReactElement, useState} from 'react';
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
import {useToldApart} from '../../hooks/useToldApart';
import {useWorkspace} from '../../hooks/useWorkspace';
import {type RouteProps, useAppNavigation} from '../../navigation/routes';
import {GUTTER, themedStyles, useColors} from '../../styles/theme';
import {dotted} from '../../utils/formats';
import {cargoFigures, describeCargo, listGoods} from '../../utils/goods';
import {describeCarrier} from '../../utils/vehicles';

const NOTHING = {title: 'Nothing has left yet', hint: 'Every dispatch is listed here, under its day and its trip.'};
const NO_MATCH = {
    title: 'No dispatch matches',
    hint: 'Try the last digits of a vehicle or a number, or part of a name.',
};

/** Its rows are large, and every change to an order fetches them again. */
export const REGISTER_PAGE = 15;

interface TripProps {
    /** The dispatches that left together, as far as they are listed. */
    trip: [Dispatch, ...Dispatch[]];
    /** Why they may not be all of the trip. */
    partial?: string;
}

function TripHeader({trip, partial}: TripProps): ReactElement {
    const styles = useStyles();
    const {primary} = useColors();
    const {formats} = useWorkspace();
    const [{collected, at}] = trip;
    const name = describeCarrier(trip[0]);
    const cargo = describeCargo(weigh(standingDispatches(trip).flatMap(({lines}) => lines)), formats);
    const total = dotted(formats.time(at), partial ? `${partial}: ${cargo}` : cargo);
    return (
        <View accessible role="group" aria-label={`${name}, ${total}`} style={styles.trip}>
            <Glyph name={collected ? 'tractor' : 'truck'} size={22} color={primary} />
            <View style={styles.words}>
                <Text kind="strong">{name}</Text>
                <Text kind="label">{total}</Text>
            </View>
        </View>
    );
}

function DispatchRow({dispatch}: {dispatch: Dispatch}): ReactElement {
    const {id, orderId, number, undoneAt} = dispatch;
    const {formats} = useWorkspace();
    const navigation = useAppNavigation();
    const figures = cargoFigures(weigh(dispatch.lines), formats);
    return (
        <Row
            title={dispatch.customerName}
            subtitle={dotted(number, dispatch.customerLocality)}
            detail={listGoods(dispatch.lines, formats)}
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
    const days = new Map(read.pages?.flatMap(page => page.days).map(total => [total.day, total]));
    const tellApart = useToldApart();

    /** Nothing unless the dispatch is listed first of its trip. */
    function tripFrom(dispatch: Dispatch): TripProps | undefined {
        const [first, ...rest] = read.data?.filter(({loadId}) => loadId === dispatch.loadId) ?? [];
        if (first !== dispatch) {
            return undefined;
        }
        const trip: TripProps['trip'] = [first, ...rest];
        // A load has the id of its first dispatch, which is listed last.
        const runsOn = read.more && !trip.some(({id, loadId}) => id === loadId);
        return {trip, partial: q ? 'Matches only' : runsOn ? 'So far' : undefined};
    }

    return (
        <Screen title="Register" read={read}>
            <SearchBox label="Vehicle, driver, dealer or number" onChange={setText} />
            <WarehouseChoices withAll value={warehouseId} onChange={setWarehouseId} />
            <ItemList
                read={read}
                empty={q ? NO_MATCH : NOTHING}
                keyOf={dispatch => dispatch.id}
                dateOf={dispatch => dispatch.at}
                summaryOf={([dispatch]) => {
                    const total = days.get(formats.dayKey(dispatch.at));
                    return total && {total: describeCargo(total, formats)};
                }}
                firstRows={5}>
                {dispatch => {
                    const trip = tripFrom(dispatch);
                    return (
                        <>
                            {trip && <TripHeader {...trip} />}
                            <DispatchRow dispatch={tellApart(dispatch)} />
                        </>
                    );
                }}
            </ItemList>
        </Screen>
    );
}

const useStyles = themedStyles(colors => ({
    trip: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        paddingHorizontal: GUTTER,
        paddingVertical: 8,
        backgroundColor: colors.primaryTint,
    },
    words: {flex: 1},
}));
