import {invite, member, profile, resetCode, signIn} from '../entities/accounts';
import {pageOf} from '../entities/common';
import {
    codeRedemption,
    credentials,
    memberChange,
    newCompany,
    newInvite,
    refreshTokenGiven,
} from '../requests/accounts';
import {write} from '../requests/fields';
import {paging} from '../requests/queries';
import type {Endpoint} from './endpoint';

export const ACCOUNT_ENDPOINTS = {
    createCompany: {
        summary: 'Create a company, its first warehouse and its Administrator',
        method: 'POST',
        path: '/companies',
        action: 'public',
        body: newCompany,
        reply: signIn,
        creates: true,
    },
    signIn: {
        summary: 'Sign in',
        method: 'POST',
        path: '/auth/login',
        action: 'public',
        body: credentials,
        reply: signIn,
    },
    redeemCode: {
        summary: 'Accept an invite, or set a new password with a reset code',
        method: 'POST',
        path: '/invites/accept',
        action: 'public',
        body: codeRedemption,
        reply: signIn,
    },
    refresh: {
        summary: 'Renew the access token',
        method: 'POST',
        path: '/auth/refresh',
        action: 'public',
        body: refreshTokenGiven,
        reply: signIn,
    },
    signOut: {
        summary: 'End a sign-in',
        method: 'POST',
        path: '/auth/logout',
        action: 'public',
        body: refreshTokenGiven,
    },
    getProfile: {
        summary: 'The signed-in member and their company',
        method: 'GET',
        path: '/me',
        action: 'profile.read',
        reply: profile,
        outdatedBy: ['team.changed'],
    },
    listInvites: {
        summary: 'Invites that can still be accepted',
        method: 'GET',
        path: '/invites',
        action: 'team.manage',
        query: paging,
        reply: pageOf(invite),
        outdatedBy: ['team.changed'],
    },
    createInvite: {
        summary: 'Invite a member',
        method: 'POST',
        path: '/invites',
        action: 'team.manage',
        body: newInvite,
        reply: invite,
        creates: true,
    },
    revokeInvite: {
        summary: 'Revoke an invite',
        method: 'DELETE',
        path: '/invites/:id',
        action: 'team.manage',
        query: write,
    },
    listMembers: {
        summary: 'Members, by name',
        method: 'GET',
        path: '/members',
        action: 'team.manage',
        query: paging,
        reply: pageOf(member),
        outdatedBy: ['team.changed'],
    },
    changeMember: {
        summary: 'Change a role or warehouse, deactivate or reactivate',
        method: 'PATCH',
        path: '/members/:id',
        action: 'team.manage',
        body: memberChange,
        reply: member,
    },
    issueResetCode: {
        summary: 'Issue a code that sets a new password',
        method: 'POST',
        path: '/members/:id/reset',
        action: 'team.manage',
        body: write,
        reply: resetCode,
    },
} as const satisfies Record<string, Endpoint>;
