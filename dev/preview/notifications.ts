import type { Links } from '../../src/platform/adapters';
import { FakePushGateway } from '../fakes/FakePushGateway';

import { showSystemDialog } from './systemDialog';

const BANNER_DURATION_MS = 8000;

export const pushGateway = new FakePushGateway({
  isPermitted: localStorage.getItem('pushPermission') === 'granted',
  async answerPermissionRequest() {
    const isPermitted = await showSystemDialog(
      'Permission dialog',
      'Allow Maydan to send notifications?',
    ).confirm('Allow');
    localStorage.setItem('pushPermission', isPermitted ? 'granted' : 'denied');
    return isPermitted;
  },
  presentNotification({ title, body }, open) {
    const banner = Object.assign(document.createElement('button'), {
      innerText: `${title}\n${body}`,
      ariaLabel: `System notification: ${title}`,
      onclick: () => {
        banner.remove();
        open();
      },
    });
    banner.style.cssText =
      'position: fixed; inset: 8px 8px auto; padding: 14px; border: 0; border-radius: 16px; font: 15px system-ui; text-align: start';
    document.body.append(banner);
    setTimeout(() => banner.remove(), BANNER_DURATION_MS);
  },
});

/** The address `/#maydan://news/<id>` stands for the system opening that deep link. */
export const links: Links = {
  openUrl: url => showSystemDialog('Another app', `On a phone, ${url} opens in another app.`).closed,
  onOpen(listener) {
    function reportHash(): void {
      if (location.hash) {
        listener(location.hash.slice(1));
        history.replaceState(null, '', location.pathname);
      }
    }
    setTimeout(reportHash);
    window.addEventListener('hashchange', reportHash);
    return () => window.removeEventListener('hashchange', reportHash);
  },
};
