import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootStackParamList } from './navigation-types';

/** Navigation for code outside components. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
