import './platform/polyfills';
import './appTracking';
import {registerRootComponent} from 'expo';
import {App} from './App';

registerRootComponent(App);
