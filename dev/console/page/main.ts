import { lightColors } from '../../../src/shared/theme/colors';
import type { ConsoleSite } from '../api';
import { CONSOLE_HOST } from '../consoleHost';
import { requestJson, runAction } from './actions';
import { renderCallPoints } from './callPoints';
import { renderDevices } from './devices';
import { getElement } from './dom';
import { bindProvisioningDialog } from './provisioning';
import { renderStaff } from './staff';

for (const [name, color] of Object.entries(lightColors)) {
  document.documentElement.style.setProperty(`--${name}`, color);
}

async function renderPage(): Promise<void> {
  const site = await requestJson<ConsoleSite>('/api/site');
  getElement('site-name').textContent = site.name;
  renderDevices(site.devices);
  renderCallPoints(site.zones);
  renderStaff(site.staff);
  bindProvisioningDialog();
}

if (location.hostname === CONSOLE_HOST) {
  runAction(renderPage);
} else {
  location.replace(`http://${CONSOLE_HOST}:${location.port}/`);
}
