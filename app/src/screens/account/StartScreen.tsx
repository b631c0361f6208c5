import type {ReactElement} from 'react';
import {Image, View} from 'react-native';
import logo from '../../../assets/images/logo.png';
import {Button} from '../../components/Button';
import {EmptyBox} from '../../components/Layout';
import {Spinner} from '../../containers/Loaded';
import {themedStyles} from '../../styles/theme';

export function Logo(): ReactElement {
    return <Image source={logo} aria-hidden style={useStyles().logo} />;
}

/** Shows while the saved sign-in, cache and draft are read from the device. */
export function StartScreen({failure, onRetry}: {failure?: string; onRetry?(): void}): ReactElement {
    return (
        <View style={useStyles().screen}>
            <Logo />
            {failure && onRetry ? (
                <EmptyBox
                    title="This device's storage could not be read"
                    hint={failure}
                    action={<Button label="Try again" onPress={onRetry} />}
                />
            ) : (
                <Spinner />
            )}
        </View>
    );
}

const useStyles = themedStyles(colors => ({
    screen: {flex: 1, justifyContent: 'center', backgroundColor: colors.surface},
    logo: {width: 72, height: 72, borderRadius: 16, alignSelf: 'center'},
}));
