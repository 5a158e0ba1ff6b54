// Runs before `expo run:ios`, which passes -allowProvisioningUpdates to xcodebuild only if the Xcode
// project has no team (expo/expo#50189). Without that flag, a new bundle id, a new device or an
// expired profile fails the build. Expo sets the team again, and prefers `ios.appleTeamId`.
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { IOSConfig } from 'expo/config-plugins';

if (!existsSync('ios')) {
  // This installs the pods too, because `expo run:ios` looks for the workspace before it does so.
  const args = [require.resolve('expo/bin/cli'), 'prebuild', '--platform', 'ios'];
  execFileSync(process.execPath, args, { stdio: 'inherit' });
}

const projectPath = IOSConfig.Paths.getPBXProjectPath(process.cwd());
const project = readFileSync(projectPath, 'utf8');
writeFileSync(projectPath, project.replace(/^\s*DEVELOPMENT_TEAM = .*\n/gm, ''));
