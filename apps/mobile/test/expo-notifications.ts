// A mock of the parts of expo-notifications that the app calls.

export const AndroidImportance = { HIGH: 6 };
export const setNotificationChannelAsync = jest.fn();
export const setNotificationHandler = jest.fn();
export const requestPermissionsAsync = jest.fn();
export const scheduleNotificationAsync = jest.fn();
export const getLastNotificationResponse = jest.fn(() => null);
export const clearLastNotificationResponse = jest.fn();
export const addNotificationResponseReceivedListener = jest.fn(() => ({ remove: jest.fn() }));
