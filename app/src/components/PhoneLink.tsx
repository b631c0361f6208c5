import {digitsOf, PHONE_MIN_DIGITS} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {Linking, StyleSheet} from 'react-native';
import {Button} from './Button';
import {useAsk} from './Questions';

/** The first number in what was typed, as a dialler takes it: digits, and a leading plus. */
function dialable(phone: string): string {
    const runs = phone.match(/\+?[\p{Nd}\s().-]+/gu) ?? [];
    const first = runs.find(run => digitsOf(run).length >= PHONE_MIN_DIGITS) ?? phone;
    return `${first.startsWith('+') ? '+' : ''}${digitsOf(first)}`;
}

/** A phone number that opens the dialler on a tap. */
export function PhoneLink({phone}: {phone: string}): ReactElement {
    const ask = useAsk();
    const dial = (): Promise<unknown> =>
        Linking.openURL(`tel:${dialable(phone)}`).catch(() =>
            ask({title: 'This device cannot make calls', text: `Dial ${phone} on a phone.`, dismiss: 'Close'}),
        );
    return (
        <Button label={phone} spoken={`Call ${phone}`} icon="phone" look="bare" style={styles.link} onPress={dial} />
    );
}

const styles = StyleSheet.create({link: {alignSelf: 'flex-start', paddingHorizontal: 0}});
