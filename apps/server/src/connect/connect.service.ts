import { Injectable } from '@nestjs/common';
import { Config } from '../config/config';

const escapeHtml = (text: string) => text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

const LOOPBACK = /^https?:\/\/(localhost|127\.[\d.]+|\[::1\])(:|\/)/;
const LOOPBACK_NOTE =
  '<p><strong>A phone cannot reach this address.</strong> Open this page by the server’s address on your network, or set <code>PUBLIC_URL</code>.</p>';

@Injectable()
export class ConnectService {
  constructor(private readonly config: Config) {}

  /** A page to show or print, which points a phone at this server. */
  async page(origin: string): Promise<string> {
    const address = `${this.config.publicUrl ?? origin.slice(0, 300)}/app/`;
    const { toSVG } = await import('bwip-js/node');
    return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Connect a phone</title>
<style>
  :root { color-scheme: light dark; }
  body { font: 1.1rem/1.5 system-ui, sans-serif; text-align: center; }
  main { max-width: 26rem; margin: 2rem auto; padding: 0 1rem; overflow-wrap: anywhere; }
  /* A camera needs dark squares with a light margin, in either theme. */
  svg { box-sizing: border-box; width: 19rem; max-width: 100%; padding: 2rem; border-radius: 12px; background: #fff; }
</style>
<main>
  <h1>Connect a phone</h1>
  <p>Scan this with the phone’s camera, then add the app to its home screen.</p>
  <div role="img" aria-label="QR code of the app’s address">${toSVG({ bcid: 'qrcode', text: address })}</div>
  <p><a href="/app/">${escapeHtml(address)}</a></p>
  ${LOOPBACK.test(address) ? LOOPBACK_NOTE : ''}
</main>
</html>`;
  }
}
