import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppStartup } from './src/core/AppStartup';
import { createPlatform } from './src/platform/createPlatform';
import { Root } from './src/Root';

const startup = new AppStartup(createPlatform);

registerRootComponent(() => <Root startup={startup} />);
