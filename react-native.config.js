// Crashlytics' Xcode build phase uploads symbols, which requires GoogleService-Info.plist.
module.exports = {
  dependencies: process.env.GOOGLE_SERVICE_INFO_PLIST
    ? {}
    : { '@react-native-firebase/crashlytics': { platforms: { ios: { scriptPhases: [] } } } },
};
