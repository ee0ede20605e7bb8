import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createNativeDevice } from './src/device/native';
import { registerHeadlessTask } from './src/device/native/backgroundFetch';
import { runHeadlessCatchUp } from './src/services/push/delivery';

const device = createNativeDevice();

function Root() {
  return <App device={device} />;
}

AppRegistry.registerComponent(appName, () => Root);
registerHeadlessTask(() => runHeadlessCatchUp(device));
