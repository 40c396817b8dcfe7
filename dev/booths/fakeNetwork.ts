import { ServerError, type ServerClient, type ServerClientFactory } from '@boothline/agent';

/** A network link that can be cut, which fails new requests and those in flight. */
export class FakeNetwork {
  private isLinkUp = true;
  private readonly openRequests = new Set<AbortController>();

  isConnected(): boolean {
    return this.isLinkUp;
  }

  setConnected(isConnected: boolean): void {
    this.isLinkUp = isConnected;
    if (!isConnected) for (const request of this.openRequests) request.abort();
  }

  /** Returns a factory whose clients send every request over this link. */
  wrapClientFactory(createClient: ServerClientFactory): ServerClientFactory {
    return (connection) => {
      const send = async <Response>(
        request: (client: ServerClient) => Promise<Response>,
      ): Promise<Response> => {
        connection.signal.throwIfAborted();
        if (!this.isLinkUp) throw new ServerError('unreachable', 'The network is disconnected');
        const controller = new AbortController();
        const abortRequest = (): void => controller.abort();
        connection.signal.addEventListener('abort', abortRequest);
        this.openRequests.add(controller);
        try {
          return await request(createClient({ ...connection, signal: controller.signal }));
        } finally {
          connection.signal.removeEventListener('abort', abortRequest);
          this.openRequests.delete(controller);
        }
      };
      return {
        pair: (request) => send((client) => client.pair(request)),
        sendHeartbeat: (request) => send((client) => client.sendHeartbeat(request)),
        poll: (request) => send((client) => client.poll(request)),
        sendCommandResult: (commandId, request) =>
          send((client) => client.sendCommandResult(commandId, request)),
        sendPinShutdown: (request) => send((client) => client.sendPinShutdown(request)),
        fetchConfig: () => send((client) => client.fetchConfig()),
        fetchTemplate: (templateId) => send((client) => client.fetchTemplate(templateId)),
        downloadTemplateFile: (url) => send((client) => client.downloadTemplateFile(url)),
        sendMessageReceipt: (messageId, request) =>
          send((client) => client.sendMessageReceipt(messageId, request)),
        downloadImage: (url) => send((client) => client.downloadImage(url)),
        beginUpload: (request) => send((client) => client.beginUpload(request)),
        putFilePart: (filePath, part) => send((client) => client.putFilePart(filePath, part)),
        completeUpload: (upload, byteCount) =>
          send((client) => client.completeUpload(upload, byteCount)),
        sendStats: (request) => send((client) => client.sendStats(request)),
      };
    };
  }
}
