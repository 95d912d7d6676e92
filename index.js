import { AppRegistry } from 'react-native';
import Config from 'react-native-config';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/nativeServices';

const services = createNativeServices(Config.API_BASE_URL);

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
