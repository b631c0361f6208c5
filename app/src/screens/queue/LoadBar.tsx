import {weigh} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Spread} from '../../components/Layout';
import {Text} from '../../components/Text';
import {useWorkspace} from '../../hooks/useWorkspace';
import {counted, dotted} from '../../utils/formats';
import {byProduct, describeCargo, listGoods} from '../../utils/goods';
import type {QueuedOrder} from './queue';

interface Props {
    ticked: QueuedOrder[];
    onClear(): void;
    onLoad(): void;
}

/** The running total of the ticked orders, and what to fetch for them. */
export function LoadBar({ticked, onClear, onLoad}: Props): ReactElement {
    const {formats} = useWorkspace();
    const goods = ticked.flatMap(order => order.goods);
    return (
        <>
            <ScrollView style={styles.totals}>
                <Text kind="strong">
                    {dotted(counted(ticked.length, 'order'), describeCargo(weigh(goods), formats))}
                </Text>
                <Text kind="note">{listGoods(byProduct(goods), formats)}</Text>
            </ScrollView>
            <Spread>
                <Button label="Clear" spoken="Clear the ticks" look="outlined" onPress={onClear} />
                <Button label="Load truck" icon="truck" grow onPress={onLoad} />
            </Spread>
        </>
    );
}

const styles = StyleSheet.create({totals: {maxHeight: 96}});
