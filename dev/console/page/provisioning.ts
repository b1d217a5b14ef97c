import type { DeviceKind } from '../../../domain/schemas/fields';
import type { ProvisioningCode } from '../api';
import { requestJson, runAction, showStatus } from './actions';
import { createElement, getElement } from './dom';

const LABELS: Record<DeviceKind, { title: string; link: string }> = {
  handheld: { title: 'Phone or tablet', link: 'Open a blank phone' },
  display: { title: 'TV or desktop board', link: 'Open a blank board' },
};

async function copyCode(text: string): Promise<void> {
  await navigator.clipboard.writeText(text);
  showStatus(`Copied ${text}`);
}

function createCodeSection(code: ProvisioningCode): HTMLElement {
  const { title, link } = LABELS[code.kind];
  const expiryTime = new Date(code.expiresAt).toLocaleTimeString([], { timeStyle: 'short' });
  return createElement(
    'section',
    { ariaLabel: title },
    createElement('h3', {}, title),
    createElement('small', {}, `Works once, until ${expiryTime}`),
    createElement('img', { src: code.qrDataUrl, alt: `QR code: ${title}` }),
    createElement(
      'button',
      { className: 'button copy', onclick: () => runAction(() => copyCode(code.text)) },
      createElement('code', {}, code.text),
      'Copy',
    ),
    createElement(
      'a',
      { className: 'button tinted', href: code.blankDeviceUrl, target: '_blank' },
      link,
    ),
  );
}

async function renewCodes(): Promise<void> {
  const codes = await Promise.all(
    Object.keys(LABELS).map((kind) =>
      requestJson<ProvisioningCode>('/api/provisioning-codes', { kind }),
    ),
  );
  getElement('codes').replaceChildren(...codes.map(createCodeSection));
}

async function openDialog(): Promise<void> {
  await renewCodes();
  getElement<HTMLDialogElement>('provisioning').showModal();
}

export function bindProvisioningDialog(): void {
  getElement('add-device').onclick = () => runAction(openDialog);
  getElement('renew-codes').onclick = () => runAction(renewCodes);
}
