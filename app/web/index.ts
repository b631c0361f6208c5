import './withoutEval';
import './idleDeadline';
import {AppRegistry} from 'react-native';
import {name} from '../app.json';
import {App} from '../src/App';
import {takeUpgrades} from '../src/device/upgrades.web';

AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, {rootTag: document.getElementById('root')});
takeUpgrades();
