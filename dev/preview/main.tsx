import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { createFakePlatform } from '../fakes/createFakePlatform';
import { openPersistentDatabase } from '../fakes/persistentDatabase';
import { ControlPanel } from './ControlPanel';
import { loadFonts } from './fonts';
import { createPreviewController } from './previewController';

const apiBaseUrl = String(import.meta.env.VITE_API_BASE_URL);

const [database] = await Promise.all([openPersistentDatabase(), loadFonts()]);
window.preview = createPreviewController(apiBaseUrl, database);

createRoot(document.getElementById('app')!).render(
  <App platform={createFakePlatform(apiBaseUrl, database.driver)} />,
);
createRoot(document.getElementById('controls')!).render(
  <ControlPanel controller={window.preview} />,
);
