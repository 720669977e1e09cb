import { maybeCompleteAuthSession } from 'expo-web-browser';
import { OAUTH_CALLBACK_PATH } from './app/providers';
import { startApp } from './app/start-app';
import { startWorkbench } from './panel/Workbench';

/** Keep equal to the breakpoint in panel/panel.css. */
const MIN_PANEL_WINDOW_WIDTH = 860;

if (location.pathname === OAUTH_CALLBACK_PATH) {
  maybeCompleteAuthSession();
} else if (window === window.top && window.innerWidth >= MIN_PANEL_WINDOW_WIDTH) {
  startWorkbench();
} else {
  void startApp();
}
