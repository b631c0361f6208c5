const {StyleSheet, View} = require('react-native');

/**
 * React Native flattens a View that only lays out: its children are mounted in its parent. When a prop changes that,
 * they are moved, and Android crashes if their screen is leaving (software-mansion/react-native-screens#4677). So any
 * such change, in any test, is reported, and `failOnConsole.js` fails the test.
 *
 * The conditions are those of `formsStackingContext` in ViewShadowNode.cpp, by their names in JavaScript.
 */
function reasonsToKeep(props) {
    const style = StyleSheet.flatten(props.style) ?? {};
    const conditions = {
        collapsable: props.collapsable === false,
        pointerEvents: ['none', 'box-only'].includes(style.pointerEvents ?? props.pointerEvents),
        id: props.id || props.nativeID,
        accessible: props.accessible,
        opacity: (style.opacity ?? 1) !== 1,
        transform: style.transform?.length,
        zIndex: style.zIndex !== undefined && style.position !== 'static',
        display: style.display === 'none',
        overflow: (style.overflow ?? 'visible') !== 'visible',
        handlers: Object.keys(props).some(name => /^on.*(Responder|Touch|Pointer)/.test(name) && props[name]),
        shadowColor: (style.shadowColor ?? 'transparent') !== 'transparent',
        'aria-hidden': props['aria-hidden'] || props.accessibilityElementsHidden,
        accessibilityViewIsModal: props.accessibilityViewIsModal,
        importantForAccessibility: (props.importantForAccessibility ?? 'auto') !== 'auto',
        removeClippedSubviews: props.removeClippedSubviews,
        cursor: (style.cursor ?? 'auto') !== 'auto',
        filter: style.filter?.length,
        mixBlendMode: (style.mixBlendMode ?? 'normal') !== 'normal',
        isolation: style.isolation === 'isolate',
        elevation: style.elevation,
    };
    return Object.keys(conditions).filter(name => conditions[name]);
}

// React Native's stand-in for View is a class.
View.prototype.componentDidUpdate = function (previous) {
    if (!previous.children || !this.props.children || this.props.collapsable === false) {
        return;
    }
    const [before, after] = [reasonsToKeep(previous), reasonsToKeep(this.props)];
    if (!before.length !== !after.length) {
        const owner = this._reactInternals._debugOwner?.type?.name;
        console.error(`A View in ${owner} needs collapsable={false}: ${[...before, ...after]} changed its flattening.`);
    }
};
