import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import { OperatorError } from '../operator-error';

/** Serves Prometheus metrics on a port of their own, so that they are never public by way of the app's. */
export async function serveMetrics(app: Server, port: number, host: string): Promise<void> {
  const { collectDefaultMetrics, Histogram, register } = await import('prom-client');
  collectDefaultMetrics();
  const seconds = new Histogram({
    name: 'rung_request_seconds',
    help: 'How long requests take',
    labelNames: ['method', 'route', 'status'],
  });
  app.prependListener(
    'request',
    (request: IncomingMessage & { route?: { path: string } }, response: ServerResponse) => {
      const finish = seconds.startTimer();
      response.once('finish', () =>
        finish({
          method: request.method,
          route: request.route?.path ?? 'other',
          status: response.statusCode,
        }),
      );
    },
  );

  const metrics = createServer((_, response) => {
    void register
      .metrics()
      .then((text) => response.setHeader('Content-Type', register.contentType).end(text));
  });
  await once(metrics.listen(port, host).unref(), 'listening').catch(() => {
    throw new OperatorError(`Cannot serve metrics on ${host}:${port}. Check METRICS_PORT.`);
  });
}
