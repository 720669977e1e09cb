import { Agent, request as sendRequest, type RequestListener } from 'node:http';
import type { Socket } from 'node:net';
import { pipeline, Transform } from 'node:stream';
import type { ProviderType } from '../../src/ports/providers';
import type { LoggedRequest, Traffic } from './server-control';

type Direction = 'bytesReceived' | 'bytesSent';

const MAX_LOGGED_REQUESTS = 10_000;
/** Lets a link catch up after a late timer, so that it reaches its nominal speed. */
const BURST_MS = 20;

/** The network link in front of one local server. It limits the speed and counts the bytes. */
export class LinkProxy {
  targetOrigin: string | null = null;
  bytesPerSecond: number | null = null;
  traffic: Traffic = { bytesReceived: 0, bytesSent: 0, requests: [] };

  private readonly activeSockets = new Set<Socket>();
  private readonly busyUntil: Record<Direction, number> = { bytesReceived: 0, bytesSent: 0 };
  private readonly agent = new Agent({ keepAlive: true });

  constructor(private readonly provider: ProviderType) {}

  dropActiveRequests(): void {
    for (const socket of this.activeSockets) socket.destroy();
  }

  clearTraffic(): void {
    this.traffic = { bytesReceived: 0, bytesSent: 0, requests: [] };
  }

  handleRequest: RequestListener = (request, response) => {
    const { socket, headers, method = 'GET', url = '/' } = request;
    if (this.targetOrigin === null) {
      socket.destroy();
      return;
    }
    const logEntry = this.logRequest(method, url);
    // `Host` is forwarded unchanged, because S3 signatures cover it.
    const upstream = sendRequest(this.targetOrigin, {
      path: url,
      method,
      headers,
      agent: this.agent,
    });
    const requestBody = request.pipe(this.createThrottle('bytesReceived', logEntry));
    requestBody.pipe(upstream);

    upstream.on('response', (upstreamResponse) => {
      logEntry.status = upstreamResponse.statusCode ?? 502;
      response.writeHead(logEntry.status, upstreamResponse.headers);
      // After an early response, a browser reads nothing until it has sent its whole body.
      if (!upstream.writableEnded) requestBody.unpipe(upstream).resume();
      pipeline(upstreamResponse, this.createThrottle('bytesSent', logEntry), response, (error) => {
        if (error) socket.destroy();
      });
    });
    upstream.on('error', () => {
      if (!response.headersSent) socket.destroy();
    });

    this.activeSockets.add(socket);
    response.on('close', () => {
      this.activeSockets.delete(socket);
      if (!response.writableFinished || !upstream.writableEnded) upstream.destroy();
    });
  };

  private logRequest(method: string, url: string): LoggedRequest {
    const { provider, traffic } = this;
    const logEntry = { provider, method, url, status: null, bytesReceived: 0, bytesSent: 0 };
    if (method !== 'OPTIONS') traffic.requests.push(logEntry);
    if (traffic.requests.length > MAX_LOGGED_REQUESTS) traffic.requests.shift();
    return logEntry;
  }

  private createThrottle(direction: Direction, logEntry: LoggedRequest): Transform {
    return new Transform({
      transform: (chunk: Buffer, _encoding, callback) => {
        logEntry[direction] += chunk.length;
        this.traffic[direction] += chunk.length;
        const delayMs = this.reserveLinkTime(direction, chunk.length);
        if (delayMs > 0) setTimeout(() => callback(null, chunk), delayMs);
        else callback(null, chunk);
      },
    });
  }

  /** Queues `byteCount` bytes behind all other requests. Returns the delay until they are through. */
  private reserveLinkTime(direction: Direction, byteCount: number): number {
    if (this.bytesPerSecond === null) return 0;
    const now = performance.now();
    const startTime = Math.max(this.busyUntil[direction], now - BURST_MS);
    this.busyUntil[direction] = startTime + (byteCount / this.bytesPerSecond) * 1000;
    return this.busyUntil[direction] - now;
  }
}
