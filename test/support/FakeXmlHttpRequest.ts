/** The part of XMLHttpRequest that an event stream uses, driven by the test. */
export class FakeXmlHttpRequest {
  static latest: FakeXmlHttpRequest;

  url = '';
  body: string | null = null;
  headers: Record<string, string> = {};
  status = 0;
  responseText = '';
  isAborted = false;
  onprogress?: () => void;
  onload?: () => void;
  onerror?: () => void;
  onabort?: () => void;
  private isIncremental = false;
  private readonly decoder = new TextDecoder();

  constructor() {
    FakeXmlHttpRequest.latest = this;
  }

  open(_method: string, url: string) {
    this.url = url;
  }

  setRequestHeader(name: string, value: string) {
    this.headers[name] = value;
  }

  send(body: string) {
    this.body = body;
    // As in React Native, a listener that is set later receives no partial body.
    this.isIncremental = this.onprogress !== undefined;
  }

  abort() {
    this.isAborted = true;
    this.onabort?.();
  }

  /** Appends a chunk. As on a phone, the bytes of an incomplete character are held back. */
  receive(chunk: string | Uint8Array, status = 200) {
    this.status = status;
    this.responseText +=
      typeof chunk === 'string' ? chunk : this.decoder.decode(chunk, { stream: true });
    if (this.isIncremental && !this.isAborted) {
      this.onprogress?.();
    }
  }

  finish() {
    if (!this.isAborted) {
      this.onload?.();
    }
  }
}
