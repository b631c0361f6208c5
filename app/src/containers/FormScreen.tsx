import type {WriteName} from '@feed-erp/domain';
import {type ComponentType, type ReactElement, type ReactNode, useEffect, useState} from 'react';
import {type FieldValues, FormProvider, useFormContext} from 'react-hook-form';
import {Keyboard, ScrollView, StyleSheet, View} from 'react-native';
import {FormScroll} from '../device/keyboard';
import type {Write} from '../hooks/useWrite';
import type {WriteForm} from '../hooks/useWriteForm';
import {Button, type ButtonProps} from '../components/Button';
import {MarksContext, useFaultScroll} from '../components/faults';
import {Notice} from '../components/Notice';
import {Screen, type ScreenProps} from './Screen';
import {Unconfirmed} from './Unconfirmed';
import {WriteButton} from './WriteButton';

interface FrameProps extends Omit<ScreenProps, 'onFooterHeight'> {
    /** Why the last attempt failed. It shows beside the button, which is always in sight. */
    failure?: string;
    /** Nothing can be changed, as what was sent may have been saved. */
    locked?: boolean;
    /** Sends the form. If that ends with something marked in red, the form scrolls there. */
    button?: Omit<ButtonProps, 'onPress'> & {onPress(): Promise<void>};
    ButtonKind?: ComponentType<ButtonProps>;
}

/** The first message in react-hook-form's tree of errors. */
function firstMessage(errors: object): string | undefined {
    return 'message' in errors ? String(errors.message) : Object.values(errors).filter(Boolean).map(firstMessage)[0];
}

/** A scrolling form over a fixed footer, both clear of the keyboard. */
export function FormFrame(props: FrameProps): ReactElement {
    const {failure, locked, footer, button, ButtonKind = Button, children, ...screen} = props;
    const {scroll, content, setMarks, marked, show} = useFaultScroll();
    // The booking form checks itself, and has no such context.
    const invalid = firstMessage(useFormContext()?.formState.errors ?? {});
    const fault = !locked && (failure ?? (invalid && marked ? 'Check the fields marked in red.' : invalid));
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
                    {!!fault && (
                        <ScrollView style={styles.failure}>
                            <Notice tone="wrong" text={fault} />
                        </ScrollView>
                    )}
                    {footer}
                    {button && <ButtonKind {...button} onPress={() => button.onPress().then(show)} />}
                </>
            }>
            <FormScroll ref={scroll} bottomOffset={footerHeight}>
                {/* Android crashes if a View starts or stops being flattened while its screen is leaving. */}
                <View ref={content} collapsable={false} style={locked && styles.locked} aria-disabled={locked}>
                    <MarksContext.Provider value={setMarks}>{children}</MarksContext.Provider>
                </View>
            </FormScroll>
        </Screen>
    );
}

interface WriteFrameProps extends FrameProps {
    write: Pick<Write<WriteName>, 'pending' | 'problem'>;
}

/** A form around one write. While the write's outcome is unknown, the form is locked and offers only to resend it. */
export function WriteFrame({write, button, ...frame}: WriteFrameProps): ReactElement {
    const {pending, problem} = write;
    return pending?.status === 'unconfirmed' ? (
        <FormFrame {...frame} locked footer={<Unconfirmed write={pending} />} />
    ) : (
        <FormFrame
            {...frame}
            locked={!!pending}
            failure={problem?.message ?? frame.failure}
            button={button && {...button, busy: !!pending}}
            ButtonKind={WriteButton}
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
                button={{
                    label: submitLabel,
                    danger,
                    disabled: form.blocked && !form.fault,
                    onPress: async () => (form.fault ? undefined : form.submit()),
                }}
            />
        </FormProvider>
    );
}

const styles = StyleSheet.create({
    failure: {maxHeight: 130},
    locked: {opacity: 0.6, pointerEvents: 'none'},
});
