import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createServices } from './src/services/createServices';

const services = createServices();

function PhoneApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
