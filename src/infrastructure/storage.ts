import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DeviceStorage } from '@/core/storage';

export const storage: DeviceStorage = AsyncStorage;
