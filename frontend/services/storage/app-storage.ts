import AsyncStorage from '@react-native-async-storage/async-storage';
import { createPhoneStorage } from '@/services/storage/phone-storage';

/** The app's only way to AsyncStorage, so that every value counts against the size limits. */
export const appStorage = createPhoneStorage(AsyncStorage);
