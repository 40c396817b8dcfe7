export interface PushService {
  register(userId: string, token: string): Promise<void>;
  send(userId: string, title: string, body: string): Promise<void>;
}
