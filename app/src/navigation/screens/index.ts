import {AcceptInviteScreen} from '../../screens/account/AcceptInviteScreen';
import {CreateCompanyScreen} from '../../screens/account/CreateCompanyScreen';
import {SignInScreen} from '../../screens/account/SignInScreen';
import type {GuestRoutes, ModalRoutes, Screens, StackRoutes} from '../routes';
import {MONEY_MODALS, MONEY_STACK} from './money';
import {OFFICE_MODALS, OFFICE_STACK} from './office';
import {SELLING_MODALS, SELLING_STACK} from './selling';
import {SPREADSHEET_MODALS, SPREADSHEET_STACK} from './spreadsheets';
import {WAREHOUSE_MODALS, WAREHOUSE_STACK} from './warehouse';

export const STACK_SCREENS: Screens<StackRoutes> = {
    ...MONEY_STACK,
    ...OFFICE_STACK,
    ...SELLING_STACK,
    ...SPREADSHEET_STACK,
    ...WAREHOUSE_STACK,
};

export const MODAL_SCREENS: Screens<ModalRoutes> = {
    ...MONEY_MODALS,
    ...OFFICE_MODALS,
    ...SELLING_MODALS,
    ...SPREADSHEET_MODALS,
    ...WAREHOUSE_MODALS,
};

export const GUEST_SCREENS: Screens<GuestRoutes> = {
    SignIn: () => SignInScreen,
    CreateCompany: () => CreateCompanyScreen,
    AcceptInvite: () => AcceptInviteScreen,
};
