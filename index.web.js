// React Navigation calls these, which Chrome has only from version 97.
import 'core-js/es/array/find-last';
import 'core-js/es/array/find-last-index';
import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import './index.css';
import { keepAppOffline } from './src/device/serviceWorker.web';

AppRegistry.registerComponent(name, () => App);
keepAppOffline().then(() =>
  AppRegistry.runApplication(name, { rootTag: document.getElementById('root') }),
);
