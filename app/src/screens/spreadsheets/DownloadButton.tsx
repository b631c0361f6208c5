import {type DownloadName, type Input, requestFor} from '@feed-erp/domain';
import {type ReactElement, useState} from 'react';
import {Linking} from 'react-native';
import {Button, type ButtonProps} from '../../components/Button';
import {useAsk} from '../../components/Questions';
import {useAccount} from '../../hooks/useAccount';
import {useOffline, useWorkspace} from '../../hooks/useWorkspace';
import {messageOf} from '../../services/api';

interface Props<Name extends DownloadName> extends Pick<ButtonProps, 'label' | 'look'> {
    endpoint: Name;
    input: Input<Name>;
}

/** Hands a short-lived link to the device's browser, which saves the workbook. */
export function DownloadButton<Name extends DownloadName>({endpoint, input, ...button}: Props<Name>): ReactElement {
    const {call} = useWorkspace();
    const serverUrl = useAccount(state => state.serverUrl);
    const ask = useAsk();
    const [busy, setBusy] = useState(false);

    async function download(): Promise<void> {
        setBusy(true);
        try {
            const query: object = {...(input as object), ...(await call('getDownloadToken', {}))};
            await Linking.openURL(serverUrl + requestFor(endpoint, query).path);
        } catch (error) {
            void ask({title: 'Nothing was downloaded', text: messageOf(error), dismiss: 'Close'});
        }
        setBusy(false);
    }

    return <Button {...button} icon="download" busy={busy} disabled={useOffline()} onPress={download} />;
}
