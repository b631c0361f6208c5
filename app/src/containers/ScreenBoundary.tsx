import type {ReactElement, ReactNode} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {Portal} from 'react-native-paper';
import {InFrontProvider} from '../navigation/InFront';
import {messageOf} from '../services/api';
import {Button} from '../components/Button';
import {EmptyBox} from '../components/Layout';
import {QuestionHost} from '../components/Questions';
import {Screen} from './Screen';

function Crashed({error, resetErrorBoundary}: FallbackProps): ReactElement {
    return (
        <Screen title="Something went wrong">
            <EmptyBox
                title="This screen could not be shown"
                hint={messageOf(error)}
                action={<Button label="Try again" look="outlined" onPress={resetErrorBoundary} />}
            />
        </Screen>
    );
}

/** Wraps every screen. Its own portal host keeps overlays above a native modal, which would hide the app's. */
export function screenLayout({children}: {children: ReactNode}): ReactElement {
    return (
        <Portal.Host>
            <QuestionHost>
                <InFrontProvider>
                    <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>
                </InFrontProvider>
            </QuestionHost>
        </Portal.Host>
    );
}
