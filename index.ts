import { registerRootComponent } from 'expo';

import { createRootComponent } from './createRootComponent';
import { phoneDevice } from './services/device/phoneDevice';
import { preventSplashAutoHide } from './services/device/splashScreen';

preventSplashAutoHide();
registerRootComponent(createRootComponent(phoneDevice));
