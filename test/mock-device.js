jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('expo-linking', () => ({ createURL: (path) => `barnstar:/${path}`, openSettings: jest.fn() }));
