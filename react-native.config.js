const { existsSync } = require('node:fs');
const path = require('node:path');

const hasIosFirebaseFile = existsSync(path.join(__dirname, 'ios/GoogleService-Info.plist'));

module.exports = {
  // The Crashlytics symbol upload phase fails the Xcode build when the Firebase file is absent.
  dependencies: hasIosFirebaseFile
    ? {}
    : { '@react-native-firebase/crashlytics': { platforms: { ios: { scriptPhases: [] } } } },
};
