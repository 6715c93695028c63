jest.mock('@react-native-community/netinfo', () => require('./device').netInfo);
jest.mock('expo-file-system', () => require('./device').fileSystem);
jest.mock('react-native-view-shot', () => ({ captureRef: require('./device').captureRef }));
jest.mock('expo-media-library', () => require('./device').mediaLibrary);
jest.mock('expo-sharing', () => require('./device').sharing);
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-linking', () => ({ createURL: (path) => `barnstar:/${path}`, openSettings: jest.fn() }));
