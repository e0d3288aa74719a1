const IOS_ONLY = { platforms: { android: null } };
const ANDROID_ONLY = { platforms: { ios: null } };

module.exports = {
  dependencies: {
    // Its Android module crashes under the New Architecture.
    'react-native-callkeep': IOS_ONLY,
    // Its Android module is a stub. Wear OS uses app.foyer.watch.
    'react-native-watch-connectivity': IOS_ONLY,
    // On iOS, CallKit owns the audio session.
    'react-native-incall-manager': ANDROID_ONLY,
    // It contains ML Kit, whose metrics upload is disabled in AndroidManifest.xml.
    'react-native-vision-camera-barcode-scanner': ANDROID_ONLY,
  },
};
