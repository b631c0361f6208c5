import {type Dispatch, standingDispatches, weigh} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Glyph} from '../../components/Glyph';
import {Text} from '../../components/Text';
import {SendDocument} from '../../containers/SendDocument';
import type {Read} from '../../hooks/useRead';
import {useWorkspace} from '../../hooks/useWorkspace';
import {GUTTER, themedStyles, useColors} from '../../styles/theme';
import {dotted} from '../../utils/formats';
import {describeCargo} from '../../utils/goods';
import {describeCarrier, vehicleOf} from '../../utils/vehicles';
import {tripText} from './dispatchTexts';

const PARTIAL = {
    searched: {label: 'Matches only', caveat: 'Search matches only: the trip may have more stops.'},
    runsOn: {label: 'So far', caveat: 'Part only: the trip has more stops.'},
};

export interface Trip {
    /** The dispatches that left together, as far as they are listed. */
    trip: [Dispatch, ...Dispatch[]];
    /** Why they may not be all of the trip. */
    partial?: keyof typeof PARTIAL;
}

export function TripHeader({trip, partial, read}: Trip & {read: Read<unknown>}): ReactElement {
    const styles = useStyles();
    const {primary} = useColors();
    const {formats} = useWorkspace();
    const [first] = trip;
    const part = partial && PARTIAL[partial];
    const name = describeCarrier(first);
    const goods = standingDispatches(trip).flatMap(({lines}) => lines);
    const cargo = describeCargo(weigh(goods), formats);
    const total = dotted(formats.time(first.at), part ? `${part.label}: ${cargo}` : cargo);
    return (
        <View style={styles.trip}>
            <Glyph name={first.collected ? 'tractor' : 'truck'} size={22} color={primary} />
            <View accessible role="group" aria-label={`${name}, ${total}`} style={styles.words}>
                <Text kind="strong">{name}</Text>
                <Text kind="label">{total}</Text>
            </View>
            {goods.length > 0 && (
                <SendDocument
                    iconOnly
                    label={`Send as text: ${vehicleOf(first)}`}
                    read={read}
                    text={() => tripText(trip, part?.caveat, formats)}
                />
            )}
        </View>
    );
}

const useStyles = themedStyles(colors => ({
    trip: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        paddingLeft: GUTTER,
        paddingRight: 4,
        paddingVertical: 8,
        backgroundColor: colors.primaryTint,
    },
    words: {flex: 1},
}));
