import NetInfo from '@react-native-community/netinfo';

// NetInfo would otherwise poll a Google address. Only our server matters, and it may be on a network with no internet.
NetInfo.configure({reachabilityShouldRun: () => false});

/** Reports whether the device has a network, now and whenever it is another. Unknown counts as connected. */
export function watchNetwork(onChange: (connected: boolean) => void): () => void {
    let last: string | undefined;
    return NetInfo.addEventListener(({isConnected, type, details}) => {
        // NetInfo also reports each change in the signal's strength.
        const network = `${isConnected} ${type} ${details && 'ipAddress' in details && details.ipAddress}`;
        if (network !== last) {
            last = network;
            onChange(isConnected !== false);
        }
    });
}
