import {credentials} from '@feed-erp/domain';
import {type ReactElement, useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {TextField} from '../../components/Fields';
import {Spread} from '../../components/Layout';
import {Notice} from '../../components/Notice';
import {useAsk} from '../../components/Questions';
import {Text} from '../../components/Text';
import {useAccount} from '../../hooks/useAccount';
import {useAppNavigation} from '../../navigation/routes';
import {GuestForm} from './GuestForm';
import {Logo} from './StartScreen';

export function SignInScreen(): ReactElement {
    const navigation = useAppNavigation();
    const ask = useAsk();
    const signOutReason = useAccount(state => state.signOutReason);
    const link = useAccount(state => state.link);
    useEffect(() => {
        if (link) {
            navigation.navigate('AcceptInvite');
        }
    }, [link, navigation]);

    async function explainReset(): Promise<void> {
        const text = 'Ask your Administrator for a reset code, then enter it with a new password.';
        if (await ask({title: 'Forgot your password?', text, confirm: 'I have a code'})) {
            navigation.navigate('AcceptInvite');
        }
    }

    const otherWays = (
        <>
            <Spread>
                <Button
                    label="Accept invite"
                    look="outlined"
                    grow
                    onPress={() => navigation.navigate('AcceptInvite')}
                />
                <Button
                    label="Create company"
                    look="outlined"
                    grow
                    onPress={() => navigation.navigate('CreateCompany')}
                />
            </Spread>
            <Button label="Forgot password" look="bare" onPress={explainReset} />
        </>
    );

    return (
        <GuestForm
            title="Sign in"
            endpoint="signIn"
            schema={credentials}
            values={{email: '', password: ''}}
            after={otherWays}>
            {submit => (
                <>
                    <Logo />
                    <Text kind="party" style={styles.centred}>
                        Feed ERP
                    </Text>
                    {!!signOutReason && <Notice tone="attention" text={signOutReason} />}
                    <TextField name="email" label="E-mail" keypad="email" />
                    <TextField name="password" label="Password" keypad="password" onSubmitEditing={submit} />
                </>
            )}
        </GuestForm>
    );
}

const styles = StyleSheet.create({centred: {textAlign: 'center'}});
