import type {Input, Reply, WriteName} from '@feed-erp/domain';
import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {type ReactElement, useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import {useWrite} from '../hooks/useWrite';
import {type Question, useAsk} from '../components/Questions';
import {Unconfirmed} from './Unconfirmed';
import {WriteButton} from './WriteButton';

interface Props<Name extends WriteName> {
    label: string;
    endpoint: Name;
    input: Input<Name> & {id: string};
    /** Names the write to the user, such as "deletion of Hill Dairy". */
    describes: string;
    /** Asked first. It also makes the button red. */
    warning?: Pick<Question, 'title' | 'text'>;
    /** Asked first, for a write that takes nothing away. */
    confirm?: Pick<Question, 'title' | 'text' | 'facts'>;
    disabled?: boolean;
    onSaved?(reply: Reply<Name>): void;
}

/** A write that needs no form: delete, archive, deactivate. */
export function ActionButton<Name extends WriteName>(props: Props<Name>): ReactElement {
    const {label, endpoint, input, describes, warning, confirm, disabled, onSaved} = props;
    const ask = useAsk();
    const {pending, send} = useWrite(endpoint, `${input.id} ${describes}`, {formless: true, onSaved});
    const inForm = useContext(BottomTabBarHeightContext) === undefined;

    async function act(): Promise<void> {
        const question = warning ?? confirm;
        if (!question || (await ask({...question, confirm: label, danger: !!warning}))) {
            await send(input, describes);
        }
    }

    // Any other screen has the strip for this.
    if (pending?.status === 'unconfirmed' && inForm) {
        return (
            <View style={styles.wide}>
                <Unconfirmed write={pending} />
            </View>
        );
    }
    return (
        <WriteButton
            label={label}
            look="outlined"
            danger={!!warning}
            disabled={disabled || !!pending}
            busy={pending?.status === 'sending'}
            onPress={act}
        />
    );
}

const styles = StyleSheet.create({wide: {width: '100%'}});
