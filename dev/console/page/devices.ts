import type { PreviewDevice } from '../api';
import { createElement, getElement } from './dom';

const VIEWPORTS = {
  handheld: { width: 390, height: 844 },
  display: { width: 1280, height: 720 },
};

/** The app runs at the device's real viewport size, scaled to the space that the page has. */
function createDeviceFigure({ kind, name, zoneNames, url }: PreviewDevice): HTMLElement {
  const { width, height } = VIEWPORTS[kind];
  const frame = createElement('iframe', {
    title: name,
    src: url,
    width: String(width),
    height: String(height),
    allow: 'autoplay; camera; fullscreen; screen-wake-lock',
  });
  const screen = createElement('div', { className: `screen ${kind}` }, frame);
  screen.style.aspectRatio = `${width} / ${height}`;
  new ResizeObserver(() => {
    frame.style.transform = `scale(${screen.getBoundingClientRect().width / width})`;
  }).observe(screen);

  const zoneLabel = createElement('small', {}, zoneNames.join(', '));
  return createElement('figure', {}, createElement('figcaption', {}, name, zoneLabel), screen);
}

export function renderDevices(devices: PreviewDevice[]): void {
  for (const device of devices) {
    getElement(device.kind === 'display' ? 'boards' : 'phones').append(createDeviceFigure(device));
  }
}
