import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Read} from '../hooks/useRead';
import {useOffline, useWorkspace} from '../hooks/useWorkspace';
import {GUTTER, themedStyles, useColors} from '../styles/theme';
import {Button} from '../components/Button';
import {Glyph} from '../components/Glyph';
import {LiveRegion} from '../components/LiveRegion';
import {Notice} from '../components/Notice';
import {Text} from '../components/Text';

const OFFLINE = 'Offline – changes paused';

/** Says when the screen is not live, and how old its figures are. */
export function StaleBanner({read}: {read?: Read<unknown>}): ReactElement | null {
    const styles = useStyles();
    const {alert} = useColors();
    const {formats} = useWorkspace();
    const offline = useOffline();
    const cached = read?.data !== undefined && read.asOf > 0;
    const age = (): string | undefined => (cached ? `Stale: as of ${formats.moment(read.asOf)}` : undefined);

    if (offline) {
        return (
            <LiveRegion role="alert" spoken={OFFLINE} style={styles.banner}>
                <Glyph name="cloud-off-outline" color={alert.text} />
                <View style={styles.words}>
                    <Text kind="strong" style={styles.ink}>
                        {OFFLINE}
                    </Text>
                    {cached && (
                        <Text kind="note" style={styles.ink}>
                            {age()}
                        </Text>
                    )}
                </View>
            </LiveRegion>
        );
    }
    return cached && read.error ? (
        <Notice strip tone="attention" title={age()} text={read.error.message}>
            <Button label="Try again" look="bare" onPress={read.refresh} />
        </Notice>
    ) : null;
}

const useStyles = themedStyles(({alert}) => ({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        paddingHorizontal: GUTTER,
        paddingVertical: 8,
        backgroundColor: alert.fill,
    },
    words: {flex: 1},
    ink: {color: alert.text},
}));
