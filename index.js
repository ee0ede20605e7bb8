import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createNativeDevice } from './src/device/native';

const device = createNativeDevice();

function Root() {
  return <App device={device} />;
}

AppRegistry.registerComponent(appName, () => Root);
