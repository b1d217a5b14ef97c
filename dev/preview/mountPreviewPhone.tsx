import { createRoot } from 'react-dom/client';

import type { HandheldServices } from '../../src/shared/services/handheldServices';
import { createFakePhone } from '../fakePhone';
import { PhoneControls } from './PhoneControls';

import './preview.css';

async function downloadCsv(fileName: string, csv: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([csv], { type: 'text/csv' }));
  link.download = fileName;
  link.click();
}

/** Adds a status bar and a lock screen around the app, and returns the services behind them. */
export function mountPreviewPhone(): HandheldServices {
  const phone = createFakePhone();
  const container = document.body.appendChild(document.createElement('div'));
  container.id = 'preview-phone';
  createRoot(container).render(<PhoneControls phone={phone} />);
  return { ...phone.services, shareCsv: downloadCsv };
}
