import type {Invite, Member, Product, Warehouse} from '@feed-erp/domain';
import {ChangePasswordScreen} from '../../screens/account/ChangePasswordScreen';
import {ProfileScreen} from '../../screens/account/ProfileScreen';
import {ChangeNameScreen, RenameCompanyScreen} from '../../screens/account/RenameScreens';
import {CatalogueScreen} from '../../screens/catalogue/CatalogueScreen';
import {ProductFormScreen} from '../../screens/catalogue/ProductFormScreen';
import {EditMemberScreen} from '../../screens/team/EditMemberScreen';
import {InviteScreen} from '../../screens/team/InviteScreen';
import {MemberScreen} from '../../screens/team/MemberScreen';
import {NewInviteScreen} from '../../screens/team/NewInviteScreen';
import {TeamScreen} from '../../screens/team/TeamScreen';
import {WarehouseFormScreen} from '../../screens/team/WarehouseFormScreen';
import type {Screens} from '../routes';

export type OfficeStackRoutes = {
    Profile: undefined;
    Catalogue: undefined;
    Team: undefined;
    Member: {id: string};
    Invite: {invite: Invite};
};

export const OFFICE_STACK: Screens<OfficeStackRoutes> = {
    Profile: () => ProfileScreen,
    Catalogue: () => CatalogueScreen,
    Team: () => TeamScreen,
    Member: () => MemberScreen,
    Invite: () => InviteScreen,
};

export type OfficeModalRoutes = {
    ChangeName: undefined;
    ChangePassword: undefined;
    RenameCompany: undefined;
    ProductForm: {product: Product} | undefined;
    NewInvite: undefined;
    EditMember: {member: Member};
    WarehouseForm: {warehouse: Warehouse} | undefined;
};

export const OFFICE_MODALS: Screens<OfficeModalRoutes> = {
    ChangeName: () => ChangeNameScreen,
    ChangePassword: () => ChangePasswordScreen,
    RenameCompany: () => RenameCompanyScreen,
    ProductForm: () => ProductFormScreen,
    NewInvite: () => NewInviteScreen,
    EditMember: () => EditMemberScreen,
    WarehouseForm: () => WarehouseFormScreen,
};
