// Xcode compiles or bundles every other file in this directory, so it holds app sources only.
/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'BeaconWatch',
  displayName: 'Beacons',
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '10.0',
  icon: '../../assets/icon.png',
  colors: { $accent: '#4FE3A3' },
  frameworks: ['SwiftUI', 'WatchKit', 'WatchConnectivity'],
};
