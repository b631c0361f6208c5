import type {Input, Profile, SignIn} from '@feed-erp/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {replaceEqualDeep} from '@tanstack/react-query';
import {createStore, type StoreApi} from 'zustand';
import {isRooted} from '../device/integrity';
import {homeScreenSteps, openedAs, takeOpeningAddress} from '../device/opening';
import {defaultServerUrl} from '../device/settings';
import {clearSecret, prepareVault, readSecret, saveSecret, shareSecret, watchSecretEnd} from '../device/vault';
import {type CodeLink, readCodeLink} from '../utils/codeLink';
import {callEndpoint} from './api';
import {type MemberStorage, openMemberStorage} from './memberStorage';
import {createSession, type Session} from './session';
import type {Transport} from './transport';

export type SignInEndpoint = 'signIn' | 'createCompany' | 'redeemCode';

export interface SignedIn {
    session: Session;
    storage: MemberStorage;
    profile: Profile;
}

export interface AccountState {
    starting: boolean;
    signedIn?: SignedIn;
    /** The sign-in's server. Before one, it is the address as last typed. */
    serverUrl: string;
    /** Why the last sign-in ended, if the member did not end it. */
    signOutReason?: string;
    rootWarning: boolean;
    /** Whether the next sign-in outlasts a browser's tab. */
    keepSignedIn: boolean;
    /** The link that was opened or pasted, until it is used or left. */
    link?: CodeLink;
    /** How to add the app to the home screen, for a member who came by a link. */
    homeScreenTip?: string;
    start(): Promise<void>;
    enter<Name extends SignInEndpoint>(serverUrl: string, endpoint: Name, input: Input<Name>): Promise<void>;
    setServerUrl(typed: string): void;
    setKeepSignedIn(keep: boolean): void;
    /** Takes up the link in `text`, and says whether there was one. */
    followLink(text: string): boolean;
    leaveLink(): void;
    changePassword(input: Omit<Input<'changePassword'>, 'refreshToken'>): Promise<void>;
    signOut(): Promise<void>;
    dismissRootWarning(): void;
    dismissHomeScreenTip(): void;
}

export type Account = StoreApi<AccountState>;

interface Secret {
    serverUrl: string;
    signIn: SignIn;
}

const SERVER_KEY = 'serverUrl';

/** Who is signed in on this device, and the ways in and out. */
export function createAccount(transport: Transport): Account {
    return createStore<AccountState>((set, get) => {
        const keep = (secret: Secret): Promise<void> => saveSecret(JSON.stringify(secret));
        const profileOf = ({member, company}: SignIn): Profile => ({member, company});

        function end(signOutReason = 'Your sign-in has ended. Sign in again.'): void {
            const {signedIn} = get();
            set({signedIn: undefined, signOutReason});
            void Promise.all([clearSecret(), signedIn?.storage.cache.wipe()]);
        }

        function open({serverUrl, signIn}: Secret): void {
            const storage = openMemberStorage(serverUrl, signIn.member.id);
            const isCurrent = (): boolean => get().signedIn?.session === session;
            const session = createSession({transport, serverUrl}, signIn, {
                async onChange(changed) {
                    if (isCurrent()) {
                        // The same profile keeps its identity, or every renewal would redraw every screen.
                        const profile = replaceEqualDeep(get().signedIn?.profile, profileOf(changed));
                        set({signedIn: {session, storage, profile}});
                        await keep({serverUrl, signIn: changed});
                    }
                },
                onEnd({code, message}) {
                    if (isCurrent()) {
                        end(code === 'member_inactive' ? message : undefined);
                    }
                },
                share: act => shareSecret(secret => act(secret ? (JSON.parse(secret) as Secret).signIn : undefined)),
            });
            set({signedIn: {session, storage, profile: profileOf(signIn)}, serverUrl, signOutReason: undefined});
        }

        return {
            starting: true,
            serverUrl: defaultServerUrl,
            rootWarning: isRooted(),
            keepSignedIn: openedAs !== 'tab',

            async start() {
                try {
                    const [lastServerUrl, secret] = await Promise.all([AsyncStorage.getItem(SERVER_KEY), readSecret()]);
                    set({serverUrl: lastServerUrl ?? defaultServerUrl});
                    if (secret && lastServerUrl === null) {
                        // The iOS keychain outlives the app, and a new install may be in someone else's hands.
                        await clearSecret();
                    } else if (secret) {
                        open(JSON.parse(secret) as Secret);
                    }
                } catch {
                    set({signOutReason: 'The saved sign-in could not be read. Sign in again.'});
                }
                watchSecretEnd(end);
                if (get().followLink(takeOpeningAddress())) {
                    set({keepSignedIn: true});
                }
                set({starting: false});
            },

            async enter(serverUrl, endpoint, input) {
                const secret = {
                    serverUrl,
                    signIn: (await callEndpoint({transport, serverUrl}, endpoint, input)) as SignIn,
                };
                await prepareVault(get().keepSignedIn);
                await Promise.all([keep(secret), AsyncStorage.setItem(SERVER_KEY, serverUrl)]);
                open(secret);
                // The member has not typed the e-mail, and on iOS the home screen's app starts signed out.
                const tip = homeScreenSteps && `${homeScreenSteps} You sign in as ${secret.signIn.member.email}.`;
                set(({link}) => ({link: undefined, homeScreenTip: link && tip}));
            },

            setServerUrl: serverUrl => set({serverUrl}),
            setKeepSignedIn: keepSignedIn => set({keepSignedIn}),

            followLink(text) {
                const link = readCodeLink(text);
                if (link) {
                    set({link, serverUrl: link.serverUrl});
                }
                return !!link;
            },

            leaveLink: () => set({link: undefined}),

            async changePassword(input) {
                const session = get().signedIn?.session;
                if (!session) {
                    throw new Error('Sign in to continue.');
                }
                await session.call('changePassword', {...input, refreshToken: await session.newestRefreshToken()});
            },

            async signOut() {
                const {signedIn} = get();
                if (!signedIn) {
                    return;
                }
                const {session, storage} = signedIn;
                set({signedIn: undefined});
                // Without a signal the server cannot be told, but the tokens are gone from the device all the same.
                callEndpoint(session, 'signOut', {refreshToken: session.current().refreshToken}).catch(() => undefined);
                await Promise.all([clearSecret(), storage.cache.wipe(), storage.work.wipe()]);
            },

            dismissRootWarning: () => set({rootWarning: false}),
            dismissHomeScreenTip: () => set({homeScreenTip: undefined}),
        };
    });
}
