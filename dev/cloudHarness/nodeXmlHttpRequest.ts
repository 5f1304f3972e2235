import http from 'node:http';

const READY_STATES = { unsent: 0, opened: 1, headersReceived: 2, loading: 3, done: 4 };

/**
 * The part of XMLHttpRequest that Firestore's WebChannel transport uses. As in React Native,
 * `responseText` grows while the response streams, and there is no CORS preflight.
 */
export class NodeXmlHttpRequest {
  readyState = READY_STATES.unsent;
  status = 0;
  responseText = '';
  onreadystatechange: (() => void) | null = null;
  private request: http.ClientRequest | undefined;
  private responseHeaders: http.IncomingHttpHeaders = {};

  open(method: string, url: string): void {
    // A keep-alive agent stalls against the emulator.
    this.request = http.request(url, { method, agent: false }, (response) =>
      this.readResponse(response),
    );
    this.request.on('error', () => this.reportNetworkError());
    this.readyState = READY_STATES.opened;
  }

  setRequestHeader(name: string, value: string): void {
    this.request?.setHeader(name, value);
  }

  send(body?: string): void {
    this.request?.end(body);
  }

  abort(): void {
    this.readyState = READY_STATES.done;
    this.request?.destroy();
  }

  getResponseHeader(name: string): string | null {
    return this.responseHeaders[name.toLowerCase()]?.toString() ?? null;
  }

  getAllResponseHeaders(): string {
    return Object.keys(this.responseHeaders)
      .map((name) => `${name}: ${this.getResponseHeader(name)}\r\n`)
      .join('');
  }

  private readResponse(response: http.IncomingMessage): void {
    this.status = response.statusCode ?? 0;
    this.responseHeaders = response.headers;
    response.setEncoding('utf8');
    response.on('data', (text: string) => {
      this.responseText += text;
      this.setReadyState(READY_STATES.loading);
    });
    response.on('end', () => this.setReadyState(READY_STATES.done));
    response.on('error', () => this.reportNetworkError());
    this.setReadyState(READY_STATES.headersReceived);
  }

  private reportNetworkError(): void {
    this.status = 0;
    this.setReadyState(READY_STATES.done);
  }

  private setReadyState(readyState: number): void {
    if (this.readyState === READY_STATES.done) return;
    this.readyState = readyState;
    this.onreadystatechange?.();
  }
}
