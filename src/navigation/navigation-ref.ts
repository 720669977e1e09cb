import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootStackParams } from './routes';

/** Navigates from outside the component tree. */
export const navigationRef = createNavigationContainerRef<RootStackParams>();
