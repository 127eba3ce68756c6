import { request } from 'node:http';
import { connect } from 'node:net';
import { pipeline } from 'node:stream';
import type { Pages } from './host';
import { LOOPBACK } from './settings';

// A pipeline closes both ends when either fails, and a reload fails them all the time.
const ended = (): void => {};

/** Passes requests, and hot reload's sockets, to another port of this computer. */
export function proxyTo(port: number): Pages {
  return {
    answer(req, res) {
      const { method, url: path, headers } = req;
      const passed = request({ host: LOOPBACK, port, method, path, headers, agent: false });
      passed.on('response', (answer) =>
        pipeline(answer, res.writeHead(answer.statusCode!, answer.headers), ended),
      );
      passed.on('error', () => res.destroy());
      req.pipe(passed);
    },
    upgrade({ url, headers }, socket) {
      const passed = connect(port, LOOPBACK);
      const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}`);
      passed.write([`GET ${url} HTTP/1.1`, ...lines, '', ''].join('\r\n'));
      pipeline(socket, passed, socket, ended);
    },
  };
}
