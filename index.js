import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeDependencies } from './src/services/native/createNativeDependencies';

const dependencies = createNativeDependencies();

function PhoneApp() {
  return <App dependencies={dependencies} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
