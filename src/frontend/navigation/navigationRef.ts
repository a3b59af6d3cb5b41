import {createNavigationContainerRef} from '@react-navigation/native';
import type {StackRoutes} from './routes';

/** For navigating from outside a screen, such as on a notification's tap. */
export const navigationRef = createNavigationContainerRef<StackRoutes>();
