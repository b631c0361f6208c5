export {changeCompany, createCompany} from './companies';
export {createInvite, listInvites, revokeInvite} from './invites';
export {changeMember, listMembers} from './members';
export {changePassword} from './passwordChange';
export {changeProfile, getProfile} from './profile';
export {redeemCode} from './redemption';
export {getResetCode, issueResetCode, revokeResetCode} from './resetCodes';
export {refresh, signIn, signOut} from './signIns';
