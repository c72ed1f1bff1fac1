// uuid reads crypto.getRandomValues, which React Native lacks.
import 'react-native-get-random-values';
import './global.css';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/App';
import { phoneServices } from './src/native/services';

const services = phoneServices();

AppRegistry.registerComponent(name, () => () => <App services={services} />);
