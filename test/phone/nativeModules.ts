import {NativeModules} from 'react-native';

const createEmitterMethods = () => ({addListener: jest.fn(), removeListeners: jest.fn()});

/**
 * Stand-ins for the native half of each library, so that its real JavaScript runs. A library looks
 * up its module while it loads: import this file first.
 */
export const nativeModules = {
  ImagePicker: {launchImageLibrary: jest.fn()},
  NotifeeApiModule: {
    ...createEmitterMethods(),
    getNotificationSettings: jest.fn(),
    requestPermission: jest.fn(),
  },
  RNCDatePicker: {open: jest.fn()},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCNetInfo: {...createEmitterMethods(), configure: jest.fn(), getCurrentState: jest.fn()},
  RNCTimePicker: {open: jest.fn()},
  RNDocumentPicker: {pick: jest.fn(), keepLocalCopy: jest.fn()},
  RNFusedLocation: {
    ...createEmitterMethods(),
    requestAuthorization: jest.fn(),
    getCurrentPosition: jest.fn(),
  },
  RNKeychainManager: {
    getGenericPasswordForOptions: jest.fn(),
    setGenericPasswordForOptions: jest.fn(),
    resetGenericPasswordForOptions: jest.fn(),
  },
};

Object.assign(NativeModules, nativeModules);

beforeEach(() => jest.clearAllMocks());
