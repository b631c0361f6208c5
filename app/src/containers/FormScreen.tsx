import type {WriteName} from '@feed-erp/domain';
import {type ReactElement, type ReactNode, useEffect, useState} from 'react';
import {type FieldValues, FormProvider} from 'react-hook-form';
import {Keyboard, ScrollView, StyleSheet, View} from 'react-native';
import {FormScroll} from '../device/keyboard';
import type {Write} from '../hooks/useWrite';
import type {WriteForm} from '../hooks/useWriteForm';
import type {ButtonProps} from '../components/Button';
import {Notice} from '../components/Notice';
import {Screen, type ScreenProps} from './Screen';
import {Unconfirmed} from './Unconfirmed';
import {WriteButton} from './WriteButton';

interface FrameProps extends Omit<ScreenProps, 'onFooterHeight'> {
    /** Why the last attempt failed. It shows beside the button, which is always in sight. */
    failure?: string;
    /** Nothing can be changed, as what was sent may have been saved. */
    locked?: boolean;
}

/** A scrolling form over a fixed footer, both clear of the keyboard. */
export function FormFrame({failure, locked, footer, children, ...screen}: FrameProps): ReactElement {
    const [footerHeight, setFooterHeight] = useState(0);
    useEffect(() => {
        if (locked) {
            Keyboard.dismiss();
        }
    }, [locked]);
    return (
        <Screen
            modal
            {...screen}
            onFooterHeight={setFooterHeight}
            footer={
                <>
                    {!!failure && (
                        <ScrollView style={styles.failure}>
                            <Notice tone="wrong" text={failure} />
                        </ScrollView>
                    )}
                    {footer}
                </>
            }>
            <FormScroll bottomOffset={footerHeight}>
                {/* Android crashes if a View starts or stops being flattened while its screen is leaving. */}
                <View collapsable={false} style={locked && styles.locked} aria-disabled={locked}>
                    {children}
                </View>
            </FormScroll>
        </Screen>
    );
}

interface WriteFrameProps extends FrameProps {
    write: Pick<Write<WriteName>, 'pending' | 'problem' | 'resend' | 'withdraw'>;
    button: ButtonProps;
}

/** A form around one write. While the write's outcome is unknown, the form is locked and offers only to resend it. */
export function WriteFrame({write, button, failure, footer, ...frame}: WriteFrameProps): ReactElement {
    const {pending, problem, resend, withdraw} = write;
    return (
        <FormFrame
            {...frame}
            locked={!!pending}
            failure={pending ? undefined : (problem?.message ?? failure)}
            footer={
                pending?.unconfirmed ? (
                    <Unconfirmed write={pending} onResend={resend} onWithdraw={withdraw} />
                ) : (
                    <>
                        {footer}
                        <WriteButton {...button} busy={!!pending} />
                    </>
                )
            }
        />
    );
}

interface Props<Name extends WriteName, Values extends FieldValues> extends Omit<FrameProps, 'failure' | 'locked'> {
    form: WriteForm<Name, Values>;
    submitLabel: string;
    danger?: boolean;
    children: ReactNode;
}

export function FormScreen<Name extends WriteName, Values extends FieldValues>(
    props: Props<Name, Values>,
): ReactElement {
    const {form, submitLabel, danger, ...frame} = props;
    return (
        <FormProvider {...form.form}>
            <WriteFrame
                {...frame}
                write={form.write}
                failure={form.fault}
                button={{label: submitLabel, danger, disabled: form.blocked, onPress: form.submit}}
            />
        </FormProvider>
    );
}

const styles = StyleSheet.create({
    failure: {maxHeight: 130},
    locked: {opacity: 0.6, pointerEvents: 'none'},
});
