import { GIB } from '../../../src/utils/bytes';
import type { AccountProfile } from '../drive/drive-account';

const STYLES = `
  :root {
    color-scheme: light dark;
    --muted: light-dark(#55607a, #9aa5bd);
    --border: light-dark(#dfe4ee, #2a3142);
    --accent: light-dark(#3453d1, #9db1ff);
  }
  body {
    margin: 0; padding: 56px 20px; font: 16px/1.45 system-ui, sans-serif;
    background: light-dark(#f4f6fb, #0d1017); color: light-dark(#1a1f36, #eef1f8);
  }
  main { max-width: 380px; margin: auto; overflow-wrap: anywhere; }
  h1 { margin: 4px 0; font-size: 26px; letter-spacing: -0.02em; }
  p, small { margin: 0; color: var(--muted); }
  form { display: grid; gap: 10px; margin: 28px 0 20px; }
  button {
    min-height: 48px; border: 0; border-radius: 16px; background: none;
    color: var(--accent); font: inherit; font-weight: 600; cursor: pointer;
  }
  button:active { opacity: 0.7; }
  .account {
    display: flex; align-items: center; gap: 14px; padding: 14px 16px; text-align: start;
    border: 1px solid var(--border); background: light-dark(#fff, #171c28); color: inherit;
  }
  .account:hover { border-color: var(--accent); }
  .account small { display: block; font-weight: 400; }
  .avatar {
    display: grid; place-items: center; flex: none; width: 42px; height: 42px;
    border-radius: 50%; background: #3453d1; color: #fff; text-transform: uppercase;
  }`;

function renderAccountButton({ id, email, quotaBytes }: AccountProfile): string {
  return `
    <button class="account" name="accountId" value="${id}">
      <span class="avatar" aria-hidden="true">${email.charAt(0)}</span>
      <span>${email} <small>${quotaBytes / GIB} GB</small></span>
    </button>`;
}

/** Nothing is escaped: every argument is a constant of the server, never request text. */
export function renderSignInPage(
  providerName: string,
  profiles: AccountProfile[],
  knownScopes: string[],
): string {
  return `<!doctype html>
    <html lang="en">
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Choose an account</title>
    <link rel="icon" href="data:,">
    <style>${STYLES}</style>
    <main>
      <p>Local test server for ${providerName}</p>
      <h1>Choose an account</h1>
      <p>These accounts exist only on this computer.</p>
      <form method="post">
        ${profiles.map(renderAccountButton).join('')}
        <button>Cancel</button>
      </form>
      <small>Tarn asks for: ${knownScopes.join(', ')}</small>
    </main>
    </html>`;
}
