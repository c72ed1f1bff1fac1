import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** How Playwright starts the Chromium that is already on this computer. */
export function chromiumOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    NAMES.map(name => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH to it.');
  return { executablePath };
}
