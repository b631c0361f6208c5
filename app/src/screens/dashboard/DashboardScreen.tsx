import {isPositive} from '@feed-erp/domain';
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
import {notWeighed} from '../../utils/goods';
import {BackupNotice} from './BackupNotice';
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
                <BackupNotice />
                <NextStep />
                <SectionHeader title={company.name} />
                {figures ? (
                    <>
                        <Row
                            title="Booked today"
                            figure={String(figures.ordersToday)}
                            caption={isPositive(figures.bookedToday) ? formats.money(figures.bookedToday) : undefined}
                            onPress={() => navigation.navigate('Orders', {filter: 'today'})}
                        />
                        <Row
                            title="Waiting for dispatch"
                            figure={String(figures.awaitingDispatch)}
                            onPress={() => navigation.navigate('DispatchQueue')}
                        />
                        <Row
                            title="Dispatched today"
                            figure={formats.measure(figures.dispatchedTodayKg, 'kg')}
                            caption={notWeighed(figures.unweighedBagsToday, formats)}
                            onPress={() => navigation.navigate('Register')}
                        />
                        <Row
                            title="Unpaid balance"
                            figure={formats.money(figures.owed)}
                            caption={
                                isPositive(figures.inCredit)
                                    ? `${formats.money(figures.inCredit)} in credit`
                                    : undefined
                            }
                            onPress={() => navigation.navigate('Debtors')}
                        />
                        <Row
                            title="Low stock"
                            figure={String(figures.lowStockCount)}
                            figureTone={figures.lowStockCount ? 'wrong' : undefined}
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
                <SectionHeader title="Spreadsheets" />
                <Row icon="file-import-outline" title="Import" onPress={() => navigation.navigate('Import')} />
                <Row icon="file-export-outline" title="Export" onPress={() => navigation.navigate('Export')} />
            </ScrollView>
        </Screen>
    );
}
