/** Controls the app in `page`, and the phone that dev/fakes simulates. */
export function createAppDriver(page) {
  const {E2E_API_URL: apiUrl, E2E_PREVIEW_URL: previewUrl} = process.env;
  const apiPattern = `${apiUrl}/**`;
  const abortRequest = route => route.abort('internetdisconnected');

  async function launchApp(path = '') {
    await page.goto(`${previewUrl}/${path}`);
    await page.waitForFunction(() => window.preview, null, {timeout: 60_000});
  }

  function setDevice(changes) {
    return page.evaluate(
      state => window.preview.device.setState(state),
      changes,
    );
  }

  return {
    /** Launches the app, signed in as `account` if given, from `link` if given. */
    async open(account, {device = {}, link = ''} = {}) {
      const storage = {
        'preview.apiUrl': apiUrl,
        'preview.device': JSON.stringify(device),
        ...(account && {'certame.tokens': JSON.stringify(account.tokens)}),
      };
      await page.addInitScript(entries => {
        // The script runs on every load, and a restart must keep the storage.
        if (location.protocol === 'http:' && localStorage.length === 0) {
          Object.assign(localStorage, entries);
        }
      }, storage);
      await launchApp(link.replace('certame://', ''));
    },

    /** A cold start, from the certame:// `link` if given. */
    async restart({link = ''} = {}) {
      // A reload drops queued writes. The wait fails only before the database is open.
      await page.evaluate(() =>
        window.preview.waitForStorage().catch(() => {}),
      );
      await launchApp(link.replace('certame://', ''));
    },

    navigate: (name, params) =>
      page.evaluate(route => window.preview.openRoute(route), {name, params}),

    setDevice,
    getDevice: () => page.evaluate(() => window.preview.device.getState()),

    /** The preview itself stays reachable, so that `restart` works offline. */
    async goOffline() {
      await page.route(apiPattern, abortRequest);
      await setDevice({isOnline: false});
    },

    async goOnline() {
      await page.unroute(apiPattern, abortRequest);
      await setDevice({isOnline: true});
    },

    /** Never answers requests to the API paths that start with `pathPrefix`. */
    stallRequests: pathPrefix =>
      page.route(
        url => url.href.startsWith(apiUrl + pathPrefix),
        () => {},
      ),

    failRequests: (pathPrefix, {status = 500, code = 'internal_error'} = {}) =>
      page.route(
        url => url.href.startsWith(apiUrl + pathPrefix),
        route => route.fulfill({status, json: {code, detail: code}}),
      ),

    /** Lets the server process the next matching request, and drops its response. */
    dropNextResponse(method, path) {
      let isLost = false;
      return page.route(apiUrl + path, async route => {
        if (isLost || route.request().method() !== method) {
          return route.fallback();
        }
        isLost = true;
        await route.fetch();
        return abortRequest(route);
      });
    },

    restoreRequests: () => page.unrouteAll({behavior: 'ignoreErrors'}),

    approvePendingPurchase: () =>
      page.evaluate(() =>
        window.preview.services.billing.approvePendingPurchase(),
      ),

    /** Clicks `trigger`, and picks a path or a `{name, mimeType, buffer}`. */
    async pickFile(trigger, file) {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        trigger.click(),
      ]);
      await chooser.setFiles(file);
    },

    /** Confirms `day` (YYYY-MM-DD) in the open date picker. */
    async pickDate(day) {
      await page.getByTestId('date-picker-input').fill(day);
      await page.getByTestId('date-picker-confirm').click();
    },
  };
}
