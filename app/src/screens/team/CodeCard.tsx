import type {ResetCode} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from '../../components/Text';
import {useAccount} from '../../hooks/useAccount';
import {useWorkspace} from '../../hooks/useWorkspace';
import {GUTTER, RADIUS, themedStyles} from '../../styles/theme';

/** A one-use code, large enough to read out, with what its holder needs to know. */
export function CodeCard({code, expiresAt}: ResetCode): ReactElement {
    const styles = useStyles();
    const {formats} = useWorkspace();
    const serverUrl = useAccount(state => state.serverUrl);
    return (
        <View style={styles.card}>
            <Text kind="huge" selectable allowFontScaling={false} style={styles.code}>
                {code}
            </Text>
            <Text selectable>
                Pass this code on. It goes into Accept invite, with the server address {serverUrl}. It works once, until{' '}
                {formats.moment(expiresAt)}.
            </Text>
        </View>
    );
}

const useStyles = themedStyles(colors => ({
    card: {gap: 8, padding: GUTTER, borderRadius: RADIUS, backgroundColor: colors.primaryTint},
    code: {fontSize: 34, letterSpacing: 2, textAlign: 'center'},
}));
