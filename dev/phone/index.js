import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { App } from '../../src/App';
import { createDebugServices } from './debugServices';

const services = createDebugServices();

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
