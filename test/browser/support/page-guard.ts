import type { BrowserContext } from '@playwright/test';

/** FlashList's sticky headings ask for the native animation driver, which a browser lacks. */
const NO_NATIVE_DRIVER_WARNING = /^Console warning: Animated: `useNativeDriver` is not supported/;

/** Collects console errors and warnings, uncaught errors and requests to foreign origins. */
export class PageGuard {
  private readonly problems: string[] = [];
  private readonly allowedPatterns = [NO_NATIVE_DRIVER_WARNING];

  constructor(
    private readonly appOrigin: string,
    private readonly providerOrigins: string[],
  ) {}

  /** For a test that causes such a problem on purpose. */
  allowProblem(pattern: RegExp): void {
    this.allowedPatterns.push(pattern);
  }

  listProblems(): string[] {
    return this.problems.filter((text) => !this.allowedPatterns.some((regex) => regex.test(text)));
  }

  watchContext(context: BrowserContext): void {
    context.on('weberror', (webError) => {
      this.problems.push(`Uncaught ${webError.error().stack || webError.error()}`);
    });

    context.on('console', (message) => {
      if (message.type() !== 'error' && message.type() !== 'warning') return;
      const { url } = message.location();
      // Chromium logs every 4xx and 5xx response, which are a normal part of storage protocols.
      if (message.text().startsWith('Failed to load resource') && this.isProviderUrl(url)) return;
      this.problems.push(`Console ${message.type()}: ${message.text()} (${url})`);
    });

    // Playwright reports no request for a WebSocket, and no local provider uses one.
    context.on('page', (page) =>
      page.on('websocket', (socket) => this.problems.push(`WebSocket to ${socket.url()}`)),
    );

    context.on('request', (request) => {
      const url = new URL(request.url());
      if (url.protocol === 'data:' || url.origin === this.appOrigin) return;
      if (!this.isProviderUrl(url.href)) this.problems.push(`Request to ${url.href}`);
    });
  }

  private isProviderUrl(url: string): boolean {
    return this.providerOrigins.some((origin) => url.startsWith(`${origin}/`));
  }
}
