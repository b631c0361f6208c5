import {createContext, useContext} from 'react';
import {useStore} from 'zustand';
import type {Account, AccountState} from '../services/account';

export const AccountContext = createContext<Account | null>(null);

export function useAccount<Part>(select: (state: AccountState) => Part): Part {
    const account = useContext(AccountContext);
    if (!account) {
        throw new Error('useAccount needs an AccountContext above it');
    }
    return useStore(account, select);
}
