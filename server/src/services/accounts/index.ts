export {createCompany} from './companies';
export {createInvite, listInvites, revokeInvite} from './invites';
export {changeMember, listMembers} from './members';
export {getProfile} from './profile';
export {redeemCode} from './redemption';
export {issueResetCode} from './resetCodes';
export {refresh, signIn, signOut} from './signIns';
