import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useOffline} from '../hooks/useWorkspace';
import {Button, type ButtonProps} from '../components/Button';
import {Text} from '../components/Text';

/** A button that writes to the server: offline it is disabled, and says why. */
export function WriteButton({disabled, ...rest}: ButtonProps): ReactElement {
    const offline = useOffline();
    return (
        <View style={styles.stack}>
            {offline && (
                <Text kind="label" color="attention" style={styles.reason}>
                    Connect to book, dispatch or confirm
                </Text>
            )}
            <Button {...rest} disabled={disabled || offline} />
        </View>
    );
}

const styles = StyleSheet.create({stack: {gap: 6}, reason: {textAlign: 'center'}});
