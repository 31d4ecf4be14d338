import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createNativePlatform } from './src/platform/native/createNativePlatform';

const platform = createNativePlatform();

function Root() {
  return createElement(App, { platform });
}

AppRegistry.registerComponent(appName, () => Root);
