import {amountOwed, can, Problem} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, IconButton} from '../../components/Button';
import {Block, Heading, Spread} from '../../components/Layout';
import {PhoneLink} from '../../components/PhoneLink';
import {Awaiting} from '../../containers/Loaded';
import {Screen} from '../../containers/Screen';
import {useDirectory} from '../../hooks/useDirectory';
import {useRead} from '../../hooks/useRead';
import {useOffline, useWorkspace} from '../../hooks/useWorkspace';
import {type RouteProps, useAppNavigation} from '../../navigation/routes';
import {GUTTER} from '../../styles/theme';
import {CustomerHistory} from './CustomerHistory';
import {CustomerSummary, KeptSummary} from './CustomerSummary';

/** Opens on what the list knew, so that New order is there at once, and without a signal too. */
export function CustomerScreen({route: {params}}: RouteProps<'Customer'>): ReactElement {
    const {id} = params.customer;
    const {member} = useWorkspace();
    const navigation = useAppNavigation();
    const read = useRead('getCustomer', {id});
    const directory = useDirectory();
    const kept = directory.data?.byId.get(id);
    const overtaken =
        kept?.owed &&
        read.data &&
        directory.asOf > read.asOf &&
        (kept.owed !== amountOwed(read.data) || kept.creditLimit !== read.data.creditLimit);
    const detail = useOffline() && overtaken ? undefined : read.data;
    const {name, phone, locality} = detail ?? kept ?? params.customer;
    const source = !detail && kept ? directory : read;
    const mayChange = !!detail && can(member, 'customer.change', {ownerIds: [detail.salesMemberId]});

    const header = (
        <>
            <Heading name={name} reference={locality} />
            {!!phone && (
                <View style={styles.phone}>
                    <PhoneLink phone={phone} />
                </View>
            )}
            <Block flush>
                {detail ? (
                    <CustomerSummary customer={detail} mayChange={mayChange} />
                ) : (
                    kept && <KeptSummary customer={kept} />
                )}
            </Block>
            {!detail && read.error instanceof Problem && <Awaiting read={read} />}
        </>
    );

    return (
        <Screen
            title="Customer"
            read={source}
            actions={
                mayChange && (
                    <IconButton
                        label="Edit customer"
                        icon="pencil-outline"
                        onPress={() => navigation.navigate('EditCustomer', {id})}
                    />
                )
            }
            footer={
                <Spread>
                    <Button
                        label="Record payment"
                        look="outlined"
                        grow
                        onPress={() => navigation.navigate('RecordPayment', {customerId: id})}
                    />
                    <Button
                        label="New order"
                        grow
                        onPress={() => navigation.navigate('NewOrder', {customer: {id, name, phone, locality}})}
                    />
                </Spread>
            }>
            <CustomerHistory
                customerId={id}
                name={name}
                owed={{...source, data: detail ? amountOwed(detail) : kept?.owed}}
                header={header}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({phone: {marginTop: -GUTTER, paddingHorizontal: GUTTER}});
