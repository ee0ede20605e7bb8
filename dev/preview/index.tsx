import './adaptRenderer';
import i18next from 'i18next';
import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { createPreviewDevice } from '../stand-ins';
import { setPreviewOffline } from '../stand-ins/connectivity';
import { DevPanel } from './DevPanel';

// End-to-end tests store the address of their own server.
const apiUrl = localStorage.getItem('preview.apiUrl') ?? `http://${location.hostname}:3000`;

function getElement(id: string): HTMLElement {
  const element = document.getElementById(id);
  if (!element) throw new Error(`index.html has no element #${id}`);
  return element;
}

createRoot(getElement('phone')).render(<App device={createPreviewDevice(apiUrl)} />);
if (getElement('panel').checkVisibility())
  createRoot(getElement('panel')).render(<DevPanel apiUrl={apiUrl} />);

Object.assign(window, {
  preview: {
    setOffline: setPreviewOffline,
    setLanguage: (language: string) => i18next.changeLanguage(language),
  },
});
