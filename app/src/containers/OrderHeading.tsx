import type {Order} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Heading} from '../components/Layout';
import {PhoneLink} from '../components/PhoneLink';
import {useWorkspace} from '../hooks/useWorkspace';
import {GUTTER} from '../styles/theme';
import {dotted} from '../utils/formats';
import {orderTags} from '../utils/labels';

export function OrderHeading({order}: {order: Order}): ReactElement {
    const {formats} = useWorkspace();
    const reference = `${dotted(order.number, formats.moment(order.createdAt))}\n${order.customerLocality}`.trim();
    return (
        <>
            <Heading name={order.customerName} reference={reference} tags={orderTags(order)} />
            {!!order.customerPhone && (
                <View style={styles.phone}>
                    <PhoneLink phone={order.customerPhone} />
                </View>
            )}
        </>
    );
}

const styles = StyleSheet.create({phone: {marginTop: -GUTTER, paddingHorizontal: GUTTER}});
