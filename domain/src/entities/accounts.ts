import {z} from 'zod';
import {id, instant} from './common';

export const ROLES = ['admin', 'sales', 'warehouse'] as const;
export type Role = (typeof ROLES)[number];

export const ROLE_NAMES: Record<Role, string> = {
    admin: 'Administrator',
    sales: 'Sales Executive',
    warehouse: 'Warehouse Manager',
};

export const company = z.object({id, name: z.string(), currency: z.string(), timeZone: z.string(), createdAt: instant});
export type Company = z.infer<typeof company>;

export const member = z.object({
    id,
    companyId: id,
    authUserId: id,
    name: z.string(),
    email: z.string(),
    role: z.enum(ROLES),
    warehouseId: id.nullable(),
    active: z.boolean(),
});
export type Member = z.infer<typeof member>;

export const profile = z.object({member, company});
export type Profile = z.infer<typeof profile>;

export const signIn = profile.extend({accessToken: z.string(), refreshToken: z.string()});
export type SignIn = z.infer<typeof signIn>;

const issuersCode = z
    .string()
    .nullable()
    .describe('Only for its issuer: withdrawing their codes must leave them none that works');

export const invite = z.object({
    id,
    companyId: id,
    email: z.string(),
    role: z.enum(ROLES),
    warehouseId: id.nullable(),
    code: z.string(),
    expiresAt: instant,
    usedAt: instant.nullable(),
});
export type Invite = z.infer<typeof invite>;

export const listedInvite = invite.extend({code: issuersCode});
export type ListedInvite = z.infer<typeof listedInvite>;

export const resetCode = z.object({code: z.string(), expiresAt: instant});
export type ResetCode = z.infer<typeof resetCode>;

export const openResetCode = z.object({
    code: issuersCode,
    expiresAt: instant,
    issuedByName: z.string().nullable().describe('Null when it was printed by whoever runs the server'),
});
