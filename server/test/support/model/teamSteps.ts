import {DAY_MS, type Member, ROLES} from '@feed-erp/domain';
import {companyFields, newEmail} from '../company';
import {type Code, type Hire, isUsable, managing, type Session} from './office';
import {type Step, step, type StepMakers, type World} from './world';

const anyPassword = ({dice}: World) => `password ${dice.between(1, 1_000)}`;
const isLive = ({now}: World, {ended, usedAt}: Session) => !ended && now() < usedAt + 30 * DAY_MS;
const isClosed = ({office}: World, id: string | null) => office.sheds.some(shed => shed.id === id && !shed.active);
const isActiveAdmin = ({role, active}: Member) => role === 'admin' && active;

function anyPost({dice, office, warehouseIds}: World) {
    const role = dice.oneOf(ROLES);
    const places = [warehouseIds[0]!, ...office.sheds.map(shed => shed.id)];
    return {role, warehouseId: role === 'warehouse' ? dice.oneOf(places) : null};
}

const withdrawCodes = ({office}: World, which: (code: Code) => boolean) =>
    office.codes.filter(code => code.state === 'open' && which(code)).forEach(code => (code.state = 'withdrawn'));

function issue(world: World, code: Omit<Code, 'at' | 'state'>) {
    withdrawCodes(world, ({email}) => email === code.email);
    world.office.codes.push({...code, at: world.now(), state: 'open'});
}

const startSession = ({office, now}: World, hire: Hire, refreshToken: string) =>
    office.sessions.push({hire, refreshToken, usedAt: now(), ended: false});
const endSessions = ({office}: World, hire: Hire, except?: Session) =>
    office.sessions.filter(each => each.hire === hire && each !== except).forEach(each => (each.ended = true));

const forHire = (make: (world: World, hire: Hire) => Step) => (world: World) => {
    const hire = world.dice.recent(world.office.hires, each => each.member.active);
    return hire && make(world, hire);
};

const forSession = (make: (world: World, session: Session) => Step) => (world: World) => {
    const session = world.dice.recent(world.office.sessions, each => isLive(world, each));
    return session && make(world, session);
};

const unlessSignedIn = (world: World, session: Session) => ({
    unauthenticated: !isLive(world, session),
    member_inactive: !session.hire.member.active,
});

function invite(world: World) {
    const {dice, office} = world;
    const [{by, barred}, post] = [managing(world), anyPost(world)];
    const email = (dice.chance(25) && dice.recent(office.codes, () => true)?.email) || newEmail();
    return step({
        name: 'createInvite',
        by,
        input: {email, ...post},
        refusals: {
            ...barred,
            wrong_state: isClosed(world, post.warehouseId),
            duplicate: office.hires.some(hire => hire.member.email === email),
        },
        apply: ({id, code}) => issue(world, {id, code: code!, email, ...post, issuedBy: by.id}),
    });
}

function revokeInvite(world: World) {
    const {codes} = world.office;
    const {by, barred} = managing(world);
    const code = world.dice.recent(
        codes.filter(each => !each.hire),
        each => each.state !== 'used',
    );
    return (
        code &&
        step({
            name: 'revokeInvite',
            by,
            input: {id: code.id},
            refusals: {...barred, wrong_state: code.state === 'used'},
            apply: () => codes.splice(codes.indexOf(code), 1),
        })
    );
}

function redeem(world: World) {
    const {dice, office} = world;
    const [code, password, name] = [
        dice.recent(office.codes, each => isUsable(world, each)),
        anyPassword(world),
        `Hire ${world.now()}`,
    ];
    return (
        code &&
        step({
            name: 'redeemCode',
            by: world.admin,
            input: {code: code.code, password, name},
            refusals: {not_found: !isUsable(world, code), wrong_state: !code.hire && isClosed(world, code.warehouseId)},
            apply({member, refreshToken}) {
                const {email, role, warehouseId} = code;
                const hire = code.hire ?? {member: {...member, email, role, warehouseId, active: true}, password};
                [code.state, hire.password, hire.member.name] = ['used', password, name];
                office.hires = [...new Set([...office.hires, hire])];
                endSessions(world, hire);
                startSession(world, hire, refreshToken);
            },
        })
    );
}

const editMember = forHire((world, hire) => {
    const {member} = hire;
    const [{by, barred}, change] = [managing(world, member), {...anyPost(world), active: world.dice.chance(70)}];
    return step({
        name: 'changeMember',
        by,
        input: {id: member.id, ...change},
        refusals: {...barred, wrong_state: change.active && isClosed(world, change.warehouseId)},
        apply() {
            Object.assign(member, change);
            withdrawCodes(world, code => code.issuedBy === member.id && !isActiveAdmin(member));
            if (!member.active) {
                withdrawCodes(world, code => code.email === member.email);
                endSessions(world, hire);
            }
        },
    });
});

const issueReset = forHire((world, hire) => {
    const [{by, barred}, {id, email, role, active}] = [managing(world), hire.member];
    return step({
        name: 'issueResetCode',
        by,
        input: {id},
        refusals: {...barred, wrong_state: !active},
        apply: ({code}) => issue(world, {code, hire, email, role, warehouseId: null, issuedBy: by.id}),
    });
});

const revokeReset = forHire((world, hire) => {
    const {by, barred} = managing(world);
    return step({
        name: 'revokeResetCode',
        by,
        input: {id: hire.member.id},
        refusals: {...barred, wrong_state: world.office.codes.findLast(code => code.hire === hire)?.state === 'used'},
        apply: () => withdrawCodes(world, code => code.hire === hire),
    });
});

const renameSelf = forHire((world, {member}) => {
    const name = `Member ${world.now()}`;
    return step({
        name: 'changeProfile',
        by: member,
        input: {name},
        refusals: {member_inactive: !member.active},
        apply: () => (member.name = name),
    });
});

const signIn = forHire((world, hire) => {
    const {member} = hire;
    const password = world.dice.chance(80) ? hire.password : anyPassword(world);
    return step({
        name: 'signIn',
        by: member,
        input: {email: member.email, password},
        refusals: password === hire.password ? {member_inactive: !member.active} : {unauthenticated: true},
        apply: ({refreshToken}) => startSession(world, hire, refreshToken),
    });
});

const refresh = forSession((world, session) =>
    step({
        name: 'refresh',
        by: session.hire.member,
        input: {refreshToken: session.refreshToken},
        refusals: unlessSignedIn(world, session),
        apply: ({refreshToken}) => Object.assign(session, {refreshToken, usedAt: world.now()}),
    }),
);

const signOut = forSession((_world, session) =>
    step({
        name: 'signOut',
        by: session.hire.member,
        input: {refreshToken: session.refreshToken},
        refusals: {},
        apply: () => (session.ended = true),
    }),
);

const changePassword = forSession((world, session) => {
    const {hire, refreshToken} = session;
    const [currentPassword, newPassword] = [
        world.dice.chance(80) ? hire.password : anyPassword(world),
        anyPassword(world),
    ];
    return step({
        name: 'changePassword',
        by: hire.member,
        input: {refreshToken, currentPassword, newPassword},
        refusals: {...unlessSignedIn(world, session), invalid_input: currentPassword !== hire.password},
        apply() {
            hire.password = newPassword;
            endSessions(world, hire, session);
            withdrawCodes(world, code => code.hire === hire);
        },
    });
});

/** Another company on the server, which must change nothing of this one. */
function addCompany({dice, admin}: World) {
    const email = dice.oneOf([admin.email, newEmail()]);
    return step({
        name: 'createCompany',
        by: admin,
        input: companyFields({email}),
        refusals: {duplicate: email === admin.email},
        apply: () => undefined,
    });
}

export const TEAM_STEPS: StepMakers = {
    invite: [2, invite],
    revokeInvite: [1, revokeInvite],
    redeem: [1, redeem],
    editMember: [1, editMember],
    issueReset: [1, issueReset],
    revokeReset: [1, revokeReset],
    renameSelf: [0, renameSelf],
    signIn: [1, signIn],
    refresh: [1, refresh],
    signOut: [0, signOut],
    changePassword: [1, changePassword],
    addCompany: [0, addCompany],
};
