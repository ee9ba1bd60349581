import { registerRootComponent } from 'expo';
import './src/services/start-up';
import { App } from './src/App';

registerRootComponent(App);
