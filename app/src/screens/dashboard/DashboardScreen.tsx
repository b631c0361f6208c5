import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';
import {SectionHeader} from '../../components/Layout';
import {Awaiting} from '../../containers/Loaded';
import {Row} from '../../components/Row';
import {Screen} from '../../containers/Screen';
import {useRead} from '../../hooks/useRead';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useAppNavigation} from '../../navigation/routes';
import {type Tab, TABS} from '../../navigation/tabs';
import {NextStep} from './NextStep';

export function DashboardScreen(): ReactElement {
    const {company, formats} = useWorkspace();
    const navigation = useAppNavigation();
    const read = useRead('getDashboard', {});
    const figures = read.data;
    const link = ({label, icon, home}: Tab): ReactElement => (
        <Row key={home} icon={icon} title={label} onPress={() => navigation.navigate(home)} />
    );
    return (
        <Screen title="Dashboard" read={read}>
            <ScrollView>
                <NextStep />
                <SectionHeader title={company.name} />
                {figures ? (
                    <>
                        <Row
                            title="Booked today"
                            figure={String(figures.ordersToday)}
                            onPress={() => navigation.navigate('Orders', {filter: 'today'})}
                        />
                        <Row
                            title="Waiting for dispatch"
                            figure={String(figures.awaitingDispatch)}
                            onPress={() => navigation.navigate('DispatchQueue')}
                        />
                        <Row
                            title="Unpaid balance"
                            figure={formats.money(figures.unpaidBalance)}
                            onPress={() => navigation.navigate('Orders', {filter: 'unpaid'})}
                        />
                        <Row
                            title="Low stock"
                            figure={String(figures.lowStock.length)}
                            figureTone={figures.lowStock.length ? 'wrong' : undefined}
                            onPress={() => navigation.navigate('LowStock')}
                        />
                    </>
                ) : (
                    <Awaiting read={read} />
                )}
                <SectionHeader title="Sales" />
                {TABS.sales.map(link)}
                <SectionHeader title="Warehouse" />
                {TABS.warehouse.map(link)}
            </ScrollView>
        </Screen>
    );
}
