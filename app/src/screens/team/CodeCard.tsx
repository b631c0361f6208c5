import type {ResetCode} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Notice} from '../../components/Notice';
import {SendTextButton} from '../../components/SendTextButton';
import {Text} from '../../components/Text';
import {useAccount} from '../../hooks/useAccount';
import {useWorkspace} from '../../hooks/useWorkspace';
import {GUTTER, RADIUS, themedStyles} from '../../styles/theme';
import {type CodeLink, writeCodeLink} from '../../utils/codeLink';

const LOOPBACK = /^https:\/\/(([^/]+\.)?localhost\.?|127(\.\d+){3}|0\.0\.0\.0|\[::1\])([:/]|$)/i;

interface Props extends ResetCode {
    kind: CodeLink['kind'];
    /** Whom it is for. */
    email: string;
}

/** A one-use code, to send as a link or to read out. */
export function CodeCard({kind, email, code, expiresAt}: Props): ReactElement {
    const styles = useStyles();
    const {company, formats} = useWorkspace();
    const serverUrl = useAccount(state => state.serverUrl);
    const terms = `It works once, until ${formats.fullMoment(expiresAt)}.`;
    const purpose =
        kind === 'invite' ? `Join ${company.name} as ${email}:` : `Set a new password for ${email} at ${company.name}:`;
    const message = [purpose, writeCodeLink({serverUrl, kind, code}), terms].join('\n');
    return (
        <View style={styles.card}>
            <Text kind="huge" selectable allowFontScaling={false} style={styles.code}>
                {code}
            </Text>
            <Text selectable>
                Pass this code on as a link, or to be typed into Accept invite at {serverUrl}. {terms}
            </Text>
            {LOOPBACK.test(serverUrl) && (
                <Notice
                    tone="attention"
                    title="No other device can open this link"
                    text="Sign in at the address that phones use, and send it from there."
                />
            )}
            <SendTextButton label="Send link" look="filled" text={() => message} />
        </View>
    );
}

const useStyles = themedStyles(colors => ({
    card: {gap: 8, padding: GUTTER, borderRadius: RADIUS, backgroundColor: colors.primaryTint},
    code: {fontSize: 34, letterSpacing: 2, textAlign: 'center'},
}));
