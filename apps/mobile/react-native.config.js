// Firebase's native code needs its project files, so it is linked only when both are given.
const configured = process.env.GOOGLE_SERVICES_PLIST && process.env.GOOGLE_SERVICES_JSON;
const unlinked = { platforms: { ios: null, android: null } };

module.exports = {
  dependencies: configured
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
