import {ScrollView, View} from 'react-native';
import {KeyboardController} from 'react-native-keyboard-controller';
import {fill, meanwhile, see, seeNo, tap} from '../support/phone';
import {launchIntoDispatch} from '../support/steps';
import {inNewWorld} from '../support/world';

inNewWorld();

const {scrollTo} = ScrollView.prototype;

test('a form scrolls to its topmost fault once the keyboard has gone, and names red fields only if it has some', async () => {
    let hidden;
    await launchIntoDispatch();
    await tap('Go back');
    await fill({'Quantity of Calf Starter': '0'});
    await tap('Review dispatch');
    see(/at least one/);
    seeNo(/marked in red/);

    const tops = [990, 900];
    jest.mocked(View.prototype.measureLayout).mockImplementation((_content, answer) =>
        answer(0, tops.shift(), 288, 20),
    );
    jest.mocked(KeyboardController.dismiss).mockReturnValueOnce(new Promise(resolve => (hidden = resolve)));
    await fill({'Quantity of Calf Starter': '25', 'Vehicle number': '', 'Driver name': ''});
    await tap('Review dispatch');
    see('Check the fields marked in red.');
    expect(scrollTo).not.toHaveBeenCalled();
    await meanwhile(hidden);
    expect(jest.mocked(scrollTo).mock.calls).toEqual([[{y: 730}]]);
});
