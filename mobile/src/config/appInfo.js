import Constants from 'expo-constants';

export const appVersion = Constants.expoConfig.version;
export const { buildNumber } = Constants.expoConfig.extra;
