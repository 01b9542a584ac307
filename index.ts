import { registerRootComponent } from 'expo';

import { createRootComponent } from './createRootComponent';
import { phoneDevice } from './services/device/phoneDevice';
import { holdSplashScreen } from './services/device/splashScreen';

holdSplashScreen();
registerRootComponent(createRootComponent(phoneDevice));
