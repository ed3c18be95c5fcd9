/** The entry point of the browser preview: the phone app, with browser versions of the device services. */

import './preview.css';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { setApiUrl } from '@/services/api/client';

import { browserPickers } from './browserPickers';
import { browserSharing } from './browserSharing';
import { browserDisplay, browserSignIn, browserSystem } from './browserSystem';

const device = {
  ...browserSystem,
  ...browserSharing,
  ...browserDisplay,
  ...browserPickers,
  ...browserSignIn,
};

// The end-to-end tests run their servers on other ports.
setApiUrl(localStorage.getItem('preview.apiUrl') ?? `http://${location.hostname}:8000/api`);
registerRootComponent(() => createElement(App, { device }));
