import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import type { AppDependencies } from '../../src/services/appDependencies';
import { BrowserDatePicker } from './BrowserDatePicker';
import { BrowserHtmlView } from './BrowserHtmlView';
import { createBrowserServiceDependencies } from './createBrowserServiceDependencies';

const API_URL: string = import.meta.env.VITE_API_URL ?? 'http://127.0.0.1:8000';

const dependencies: AppDependencies = {
  ...createBrowserServiceDependencies(API_URL),
  HtmlView: BrowserHtmlView,
  DatePicker: BrowserDatePicker,
  setSystemAppearance: appearance => {
    document.documentElement.style.colorScheme =
      appearance === 'system' ? 'light dark' : appearance;
  },
  // A browser has no haptics and no launch screen.
  playHaptic: () => {},
  hideLaunchScreen: () => {},
};

createRoot(document.getElementById('root')!).render(
  <App dependencies={dependencies} />,
);
