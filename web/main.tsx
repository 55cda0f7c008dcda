import {createRoot} from 'react-dom/client';
import {enableScreens} from 'react-native-screens';
import {App} from '../src/App';
import {i18n} from '../src/i18n';
import {handleArrowKey} from './arrowKeys';
import './fonts.css';
import './global.css';
import {createWebServices} from './services';

// Off by default on the web, which leaves the controls of an inactive tab focusable.
enableScreens();

i18n.on('languageChanged', language => {
  document.documentElement.lang = language;
});

document.addEventListener('keydown', handleArrowKey);

createRoot(document.getElementById('root')!).render(<App services={createWebServices()} />);
