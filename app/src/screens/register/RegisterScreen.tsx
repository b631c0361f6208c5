import {type Dispatch, weigh} from '@feed-erp/domain';
import {type ReactElement, useState} from 'react';
import {Row} from '../../components/Row';
import {SearchBox} from '../../components/SearchBox';
import {ItemList} from '../../containers/ItemList';
import {Screen} from '../../containers/Screen';
import {WarehouseChoices} from '../../containers/WarehouseChoices';
import {useDebounced} from '../../hooks/useDebounced';
import {usePages} from '../../hooks/useRead';
import {useToldApart} from '../../hooks/useToldApart';
import {useWorkspace} from '../../hooks/useWorkspace';
import {type RouteProps, useAppNavigation} from '../../navigation/routes';
import {dotted} from '../../utils/formats';
import {cargoFigures, describeCargo, listGoods} from '../../utils/goods';
import {type Trip, TripHeader} from './TripHeader';

const NOTHING = {title: 'Nothing has left yet', hint: 'Every dispatch is listed here, under its day and its trip.'};
const NO_MATCH = {
    title: 'No dispatch matches',
    hint: 'Try the last digits of a vehicle or a number, or part of a name.',
};

/** Its rows are large, and every change to an order fetches them again. */
export const REGISTER_PAGE = 15;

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
    function tripFrom(dispatch: Dispatch): Trip | undefined {
        const [first, ...rest] = read.data?.filter(({loadId}) => loadId === dispatch.loadId) ?? [];
        if (first !== dispatch) {
            return undefined;
        }
        const trip: Trip['trip'] = [tellApart(first), ...rest.map(tellApart)];
        // A load has the id of its first dispatch, which is listed last.
        const runsOn = read.more && !trip.some(({id, loadId}) => id === loadId);
        return {trip, partial: q ? 'searched' : runsOn ? 'runsOn' : undefined};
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
                            {trip && <TripHeader {...trip} read={read} />}
                            <DispatchRow dispatch={tellApart(dispatch)} />
                        </>
                    );
                }}
            </ItemList>
        </Screen>
    );
}
