import { createNavigationContainerRef } from '@react-navigation/native';
import type { StackRoutes } from './routes';

/** The navigator, for code that runs outside React. */
export const navigationRef = createNavigationContainerRef<StackRoutes>();
