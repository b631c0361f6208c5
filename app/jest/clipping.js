const {TextInput} = require('react-native');

/**
 * On Android a FlatList detaches the rows that are out of sight, and a detached input can take no focus and cannot be
 * scrolled to. So an input in such a list, in any test, is reported, and `failOnConsole.js` fails the test.
 */
TextInput.prototype.componentDidMount = function () {
    for (let parent = this._reactInternals; parent; parent = parent.return) {
        if (parent.memoizedProps?.removeClippedSubviews) {
            return console.error(`${this.props['aria-label']} is in a list that needs removeClippedSubviews={false}.`);
        }
    }
};
