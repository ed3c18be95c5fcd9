import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { setApiUrl } from '@/services/api/client';
import { getApiUrl } from '@/services/device/apiUrl';
import { expoDeviceServices } from '@/services/device/expoDeviceServices';

setApiUrl(getApiUrl());
registerRootComponent(() => createElement(App, { device: expoDeviceServices }));
