import { getElement } from './dom';

const STATUS_DURATION_MS = 3_000;

let statusTimerId: number | undefined;

/** An error stays until the next status replaces it. */
export function showStatus(message: string, kind: 'success' | 'error' = 'success'): void {
  const status = getElement('status');
  status.textContent = message;
  status.className = kind;
  // Reopening moves the popover above an open dialog.
  status.hidePopover();
  status.showPopover();
  window.clearTimeout(statusTimerId);
  if (kind === 'success') {
    statusTimerId = window.setTimeout(() => status.hidePopover(), STATUS_DURATION_MS);
  }
}

/** Starts `action` and shows its failure, if any. */
export function runAction(action: () => Promise<void>): void {
  action().catch((error: Error) => showStatus(error.message, 'error'));
}

/** Sends a POST when there is a `body`, and a GET otherwise. */
export async function requestJson<Result>(path: string, body?: object): Promise<Result> {
  const response = await fetch(path, {
    method: body ? 'POST' : 'GET',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  }).catch(() => {
    throw new Error('Cannot reach the dev server. Run "npm run dev", then reload this page.');
  });
  if (!response.ok) {
    throw new Error(((await response.json()) as { error: string }).error);
  }
  return (await response.json()) as Result;
}
