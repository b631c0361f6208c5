import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import type {ComponentType} from 'react';
import type {MoneyModalRoutes, MoneyStackRoutes} from './screens/money';
import type {OfficeModalRoutes, OfficeStackRoutes} from './screens/office';
import type {SellingModalRoutes, SellingStackRoutes} from './screens/selling';
import type {SpreadsheetModalRoutes, SpreadsheetStackRoutes} from './screens/spreadsheets';
import type {WarehouseModalRoutes, WarehouseStackRoutes} from './screens/warehouse';

/** The first screen of every tab's stack. */
export const TAB_HOME = 'TabHome';

/**
 * Metro loads a named import where it is first used, so each screen is loaded when it is first opened. `React.lazy`
 * would do the same, but React holds a suspended screen back for 300 ms.
 */
export type Screens<Params> = {[Name in keyof Params]: () => ComponentType<{route: {params: Params[Name]}}>};

/** Screens that any tab's stack can show. */
export type StackRoutes = MoneyStackRoutes &
    OfficeStackRoutes &
    SellingStackRoutes &
    SpreadsheetStackRoutes &
    WarehouseStackRoutes;

/** Forms, which open over the tabs. */
export type ModalRoutes = MoneyModalRoutes &
    OfficeModalRoutes &
    SellingModalRoutes &
    SpreadsheetModalRoutes &
    WarehouseModalRoutes;

export type GuestRoutes = {SignIn: undefined; CreateCompany: undefined; AcceptInvite: undefined};

export type Routes = StackRoutes & ModalRoutes & GuestRoutes & {Tabs: {screen: string; params: object} | undefined};

export interface RouteProps<Name extends keyof Routes> {
    route: {params: Routes[Name]};
}

export function useAppNavigation(): NativeStackNavigationProp<Routes> {
    return useNavigation();
}
