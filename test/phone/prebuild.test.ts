import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';
import { beforeAll, describe, expect, it } from 'vitest';

import { findAll, readNativeSource } from './support/nativeSource';
import { BUNDLE_ID, prebuildProject, TEAM_ID } from './support/prebuild';

let project: Awaited<ReturnType<typeof prebuildProject>>;

beforeAll(async () => {
  project = await prebuildProject();
  return project.dispose;
});

describe('the Android project', () => {
  let manifest;
  let application;

  beforeAll(async () => {
    const path = join(project.directory, 'android/app/src/main/AndroidManifest.xml');
    ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(path));
    [application] = manifest.application;
  });

  function getShortName(element) {
    return element.$['android:name'].split('.').at(-1);
  }

  function findElement(elements, shortName: string) {
    return elements.find((element) => getShortName(element) === shortName);
  }

  it('requests only the permissions that the app uses', () => {
    const requested = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
    expect(requested.map(getShortName).sort()).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_ADVERTISE',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'WAKE_LOCK',
    ]);
  });

  it.each(['BLUETOOTH', 'BLUETOOTH_ADMIN'])('limits %s to API level 30', (name) => {
    expect(findElement(manifest['uses-permission'], name).$['android:maxSdkVersion']).toBe('30');
  });

  it('tells the manifest merger to remove neverForLocation', () => {
    const permission = findElement(manifest['uses-permission'], 'BLUETOOTH_SCAN');
    expect(permission.$['tools:remove']).toBe('android:usesPermissionFlags');
    expect(manifest.$['xmlns:tools']).toBe('http://schemas.android.com/tools');
  });

  it('tells the manifest merger to remove the duplicate location permissions', () => {
    expect(manifest['uses-permission-sdk-23'].map(({ $ }) => $)).toEqual([
      { 'android:name': 'android.permission.ACCESS_COARSE_LOCATION', 'tools:node': 'remove' },
      { 'android:name': 'android.permission.ACCESS_FINE_LOCATION', 'tools:node': 'remove' },
    ]);
  });

  it('inherits no permission but the network state from Expo modules', async () => {
    const { modules } = await project.runAutolinking('resolve', 'android');
    const inheritedNames = modules
      .flatMap(({ projects }) => projects ?? [])
      .map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'))
      .filter((path) => existsSync(path))
      .flatMap((path) => findAll(readFileSync(path, 'utf8'), /android\.permission\.(\w+)/g))
      .filter((name) => !findElement(manifest['uses-permission'], name));
    expect(inheritedNames).toEqual(['ACCESS_NETWORK_STATE']);
  });

  it('declares every receiver and activity of the Kotlin module', () => {
    const classNames = findAll(
      readNativeSource('.kt'),
      /class (\w+) : (?:BroadcastReceiver|Activity)\(/g,
    );
    const declaredNames = [...application.receiver, ...application.activity].map(
      ({ $ }) => $['android:name'],
    );
    expect(new Set(declaredNames)).toEqual(
      new Set(['.MainActivity', ...classNames.map((name) => `expo.modules.beacon.${name}`)]),
    );
  });

  it('exports no receiver but the one for system broadcasts', () => {
    const exported = application.receiver.filter(({ $ }) => $['android:exported'] !== 'false');
    expect(exported.map(getShortName)).toEqual(['SystemReceiver']);
  });

  it('receives boot, update and Bluetooth broadcasts', () => {
    const [filter] = findElement(application.receiver, 'SystemReceiver')['intent-filter'];
    expect(filter.action.map(getShortName)).toEqual([
      'BOOT_COMPLETED',
      'MY_PACKAGE_REPLACED',
      'STATE_CHANGED',
    ]);
  });

  it.each(['fullBackupContent', 'dataExtractionRules', 'networkSecurityConfig'])(
    'sets %s to a resource of the module',
    (attribute) => {
      const resource = application.$[`android:${attribute}`].replace('@', '');
      expect(existsSync(`modules/beacon/android/src/main/res/${resource}.xml`)).toBe(true);
    },
  );

  it('drops the link of a recreated activity before expo-linking reads it', () => {
    const packagePath = BUNDLE_ID.replaceAll('.', '/');
    expect(project.readFile(`android/app/src/main/java/${packagePath}/MainActivity.kt`)).toMatch(
      /savedInstanceState != null \|\| isFromRecents[^}]*intent\.setData\(null\)[^]*super\.onCreate/,
    );
  });

  it('requires Android 8', () => {
    expect(project.readFile('android/gradle.properties')).toContain('android.minSdkVersion=26');
  });

  it('raises the metaspace limit of Gradle', () => {
    const properties = project.readFile('android/gradle.properties');
    expect(findAll(properties, /^org\.gradle\.jvmargs=.*MaxMetaspaceSize=(\w+)/gm)).toEqual([
      '1536m',
    ]);
  });

  it('links the beacon module and not the watch link', async () => {
    const { modules } = await project.runAutolinking('resolve', 'android');
    expect(modules.find(({ packageName }) => packageName === 'beacon').projects).toMatchObject([
      {
        modules: [{ classifier: 'expo.modules.beacon.BeaconModule' }],
        packages: ['expo.modules.beacon.BeaconPackage'],
      },
    ]);
    expect(modules.map(({ packageName }) => packageName)).not.toContain('watch-link');
  });

  it('links the React Native libraries', async () => {
    const { dependencies } = await project.runAutolinking('react-native-config', 'android');
    expect(Object.keys(dependencies)).toEqual(
      expect.arrayContaining(['@nozbe/watermelondb', 'react-native-ble-plx', 'react-native-share']),
    );
  });
});

describe('the iOS project', () => {
  const XCODE_PROJECT_PATH = 'ios/BleBeaconSimulator.xcodeproj/project.pbxproj';
  let infoPlist: string;
  let xcodeProject: string;
  let libraryNames: string[];

  beforeAll(async () => {
    infoPlist = project.readFile('ios/BleBeaconSimulator/Info.plist');
    xcodeProject = project.readFile(XCODE_PROJECT_PATH);
    const { dependencies } = await project.runAutolinking('react-native-config', 'ios');
    libraryNames = Object.keys(dependencies);
  });

  function getBuildPhaseNames(targetName: string) {
    const pattern = new RegExp(
      `/\\* ${targetName} \\*/ = \\{\\s+isa = PBXNativeTarget;.*?buildPhases = \\((.*?)\\);`,
      's',
    );
    return findAll(xcodeProject.match(pattern)[1], /\/\* (.+) \*\//g);
  }

  it.each([
    'NSBluetoothAlwaysUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationAlwaysUsageDescription',
    'NSLocalNetworkUsageDescription',
  ])('explains %s in terms of beacons', (key) => {
    expect(infoPlist).toMatch(new RegExp(`<key>${key}</key>\\s*<string>[^<]*beacon`));
  });

  it('requests no background mode', () => {
    expect(infoPlist).not.toContain('UIBackgroundModes');
  });

  it('adopts the scene lifecycle', () => {
    expect(infoPlist).toContain('<string>EXExpoAppSceneDelegate</string>');
  });

  it('allows HTTP to local addresses only', () => {
    expect(infoPlist).toMatch(/<key>NSAllowsLocalNetworking<\/key>\s*<true\/>/);
    expect(infoPlist).toMatch(/<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  });

  it.each([
    `PRODUCT_BUNDLE_IDENTIFIER = ${BUNDLE_ID}`,
    'TARGETED_DEVICE_FAMILY = "1,2"',
    `PRODUCT_BUNDLE_IDENTIFIER = ${BUNDLE_ID}.watchkitapp`,
    `INFOPLIST_KEY_WKCompanionAppBundleIdentifier = ${BUNDLE_ID}`,
    'SDKROOT = watchos',
    'WATCHOS_DEPLOYMENT_TARGET = 10.0',
  ])('sets %s', (setting) => {
    expect(xcodeProject).toContain(`${setting};`);
  });

  it('signs both configurations of both targets with the team', () => {
    expect(findAll(xcodeProject, /DEVELOPMENT_TEAM = (\w+);/g)).toEqual(Array(4).fill(TEAM_ID));
  });

  it('loses the team, and nothing else, before `expo run:ios`', () => {
    const args = ['--import', 'tsx', resolve('scripts/prepareIosSigning.ts')];
    execFileSync(process.execPath, args, { cwd: project.directory });

    expect(project.readFile(XCODE_PROJECT_PATH).split('\n')).toEqual(
      xcodeProject.split('\n').filter((line) => !line.includes('DEVELOPMENT_TEAM')),
    );
  });

  it.each([
    ['MARKETING_VERSION', 'CFBundleShortVersionString'],
    ['CURRENT_PROJECT_VERSION', 'CFBundleVersion'],
  ])('sets %s in both targets to the %s of the app', (setting, key) => {
    const [version] = findAll(infoPlist, new RegExp(`<key>${key}</key>\\s*<string>(.+?)<`, 'g'));
    const values = findAll(xcodeProject, new RegExp(`${setting} = (.+);`, 'g'));
    expect(values).toEqual(Array(4).fill(version));
  });

  it('embeds the watch app', () => {
    expect(getBuildPhaseNames('BleBeaconSimulator')).toContain('Embed Watch Content');
    expect(xcodeProject).toContain('BeaconWatch.app in Embed Watch Content');
  });

  // A script phase logs the watch's build directory, from which `expo run:ios` would then install.
  it('gives the watch target no script phase', () => {
    expect(getBuildPhaseNames('BeaconWatch').sort()).toEqual([
      'Frameworks',
      'Resources',
      'Sources',
    ]);
  });

  it('generates the watch icon', () => {
    const path = 'targets/watch/Assets.xcassets/AppIcon.appiconset/Contents.json';
    expect(project.readFile(path)).toContain('.png');
  });

  it('links both local modules with their launch subscribers', async () => {
    const { modules } = await project.runAutolinking('resolve', 'apple');
    const moduleByName = Object.fromEntries(modules.map((module) => [module.packageName, module]));
    expect(moduleByName).toMatchObject({
      beacon: {
        modules: [{ class: 'BeaconModule' }],
        appDelegateSubscribers: ['BeaconAppDelegateSubscriber'],
      },
      'watch-link': {
        modules: [{ class: 'WatchLinkModule' }],
        appDelegateSubscribers: ['WatchLinkAppDelegateSubscriber'],
      },
    });
  });

  it.each(['@nozbe/watermelondb', '@nozbe/simdjson', 'react-native-share'])('links %s', (name) => {
    expect(libraryNames).toContain(name);
  });

  it('does not link react-native-ble-plx', () => {
    expect(libraryNames).not.toContain('react-native-ble-plx');
  });
});
