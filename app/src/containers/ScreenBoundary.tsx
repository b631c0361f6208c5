import type {ReactElement, ReactNode} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {InFrontProvider} from '../navigation/InFront';
import {messageOf} from '../services/api';
import {logScreenError} from '../utils/log';
import {Button} from '../components/Button';
import {EmptyBox} from '../components/Layout';
import {OverlayHost} from '../components/Overlay';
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

/** Wraps every screen. */
export function screenLayout({route, children}: {route: {name: string}; children: ReactNode}): ReactElement {
    return (
        <OverlayHost>
            <QuestionHost>
                <InFrontProvider>
                    <ErrorBoundary
                        FallbackComponent={Crashed}
                        onError={(error, {componentStack}) => logScreenError(route.name, error, componentStack)}>
                        {children}
                    </ErrorBoundary>
                </InFrontProvider>
            </QuestionHost>
        </OverlayHost>
    );
}
