module.exports = {
  dependencies: {
    // Core Bluetooth hides iBeacons from it, and creating its client is reported to crash release
    // builds on the New Architecture. modules/beacon reports the Bluetooth state on iOS.
    'react-native-ble-plx': { platforms: { ios: null } },
  },
};
