export interface NetworkStatus {
  isOnline(): boolean;
  /** Calls `listener` after each change of `isOnline()`. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}

export interface SocketHandlers {
  onOpen(): void;
  onMessage(text: string): void;
  onClose(code: number): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

export interface Transport {
  fetch(request: Request): Promise<Response>;
  openSocket(url: string, handlers: SocketHandlers): Socket;
}
