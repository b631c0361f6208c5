import {NativeModules} from 'react-native';
import {launch, see, seeNo, signIn, tap} from '../support/phone';
import {company, inNewWorld} from '../support/world';

inNewWorld();

describe('the warning on a rooted device', () => {
    const WARNING = /rooted or jailbroken/;

    test('blocks nothing, and can be dismissed', async () => {
        NativeModules.JailMonkey.isJailBroken.mockReturnValueOnce(true);
        await launch();
        see(WARNING);
        await signIn(company.sales);
        see(WARNING, /^Lake Dairy/);
        await tap('Dismiss');
        seeNo(WARNING);
    });

    test('does not show on an ordinary phone', async () => {
        await launch();
        see('Feed ERP');
        seeNo(WARNING);
    });
});
