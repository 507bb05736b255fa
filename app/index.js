import {AppRegistry} from 'react-native';
import App from './App';
import {name} from './app.json';
import {startCrashReports} from './src/services/crash';

startCrashReports();
AppRegistry.registerComponent(name, () => App);
