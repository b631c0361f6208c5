import NetInfo from '@react-native-community/netinfo';

// NetInfo would otherwise poll a Google address. Only our server matters, and it may be on a network with no internet.
NetInfo.configure({reachabilityShouldRun: () => false});

/** Reports whether the device has a network, now and on each change. Unknown counts as connected. */
export function watchNetwork(onChange: (connected: boolean) => void): () => void {
    return NetInfo.addEventListener(state => onChange(state.isConnected !== false));
}
