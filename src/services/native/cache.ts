import AsyncStorage from '@react-native-async-storage/async-storage';
import type {KeyValueCache} from '../types';

export const cache: KeyValueCache = AsyncStorage;
