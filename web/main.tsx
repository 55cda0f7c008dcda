import {createRoot} from 'react-dom/client';
import {App} from '../src/App';
import {i18n} from '../src/i18n';
import './fonts.css';
import './global.css';
import {createWebServices} from './services';

i18n.on('languageChanged', language => {
  document.documentElement.lang = language;
});

createRoot(document.getElementById('root')!).render(<App services={createWebServices()} />);
