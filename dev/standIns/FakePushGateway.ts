import type {
  PushGateway,
  PushHandler,
  PushMessage,
} from '../../platform/pushGateway';

/** Records registrations and emits the messages that a test gives it. */
export class FakePushGateway implements PushGateway {
  readonly registeredTokens: string[] = [];
  /** null before the first registration and after unregister. */
  currentToken: string | null = null;
  private readonly handlers = new Set<PushHandler>();

  async register(token: string): Promise<void> {
    this.registeredTokens.push(token);
    this.currentToken = token;
  }

  async unregister(): Promise<void> {
    this.currentToken = null;
  }

  onMessage(handler: PushHandler): () => void {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  async emitMessage(message: PushMessage): Promise<void> {
    await Promise.all([...this.handlers].map(handler => handler(message)));
  }
}
