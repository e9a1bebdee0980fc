import type { AppProcess } from '../app-process';
import { createExpoModule, NativeEmitter } from './expo-core';

interface NativeInit {
  method: string;
  headers: [string, string][];
  redirect: 'follow' | 'error' | 'manual';
}

/** The native half of expo/fetch. It reaches only the device's `hosts`, and skips TLS. */
export function createFetchModule(app: AppProcess) {
  const { hosts, requests } = app.device;

  class NativeResponse extends NativeEmitter {
    received = { status: 0, headers: [] as [string, string][], text: '' };

    get status() {
      return this.received.status;
    }

    get _rawHeaders() {
      return this.received.headers;
    }

    async text() {
      return this.received.text;
    }
  }

  class NativeRequest {
    private readonly abort = new AbortController();

    constructor(private readonly response: NativeResponse) {}

    async start(
      url: string,
      init: NativeInit,
      body: Uint8Array<ArrayBuffer> | null
    ): Promise<void> {
      const { origin, pathname, search } = new URL(url);
      const server = app.isAlive && hosts.get(origin);

      requests.push(`${init.method} ${url}`);

      if (!server) {
        throw new Error(`Unable to resolve host ${origin}`);
      }

      const answer = await fetch(server + pathname + search, {
        method: init.method,
        headers: init.headers,
        body,
        redirect: 'manual',
        signal: this.abort.signal
      });
      const text = await answer.text();
      const location = answer.headers.get('location');

      if (location && init.redirect === 'error') {
        throw new Error('Redirect is not allowed');
      }

      if (location && init.redirect === 'follow') {
        return this.start(new URL(location, url).href, init, body);
      }

      this.response.received = {
        status: answer.status,
        headers: [...answer.headers],
        text
      };
    }

    cancel() {
      this.abort.abort();
    }
  }

  return createExpoModule({ NativeRequest, NativeResponse });
}
