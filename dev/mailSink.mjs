import { EventEmitter, once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const MAIL_TIMEOUT_MS = 30_000;
const CODE_PATTERN = /\b\d{6}\b/;

/**
 * An SMTP server on a free local port that delivers nothing. It keeps each message as
 * `{ to, subject, text, html, code }` in `messages` and passes it to `onMessage`.
 */
export async function startMailSink({ onMessage } = {}) {
  const messages = [];
  const consumedMessages = new Set();
  const emitter = new EventEmitter().setMaxListeners(0);

  async function storeMessage(stream, session) {
    const { subject, text, html } = await simpleParser(stream);
    const to = session.envelope.rcptTo[0].address.toLowerCase();
    const message = { to, subject, text, html, code: text.match(CODE_PATTERN)?.[0] };
    messages.push(message);
    onMessage?.(message);
    emitter.emit('message');
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, session, callback) =>
      storeMessage(stream, session).then(() => callback(), callback),
  });
  // A server process that is killed resets its connection, which smtp-server reports as an error.
  smtpServer.on('error', () => {});
  await new Promise(resolve => smtpServer.listen(0, '127.0.0.1', resolve));

  /** Resolves with the oldest message to `address` that matches and that no earlier call returned. */
  async function waitForMessage(address, isMatch = () => true) {
    const signal = AbortSignal.timeout(MAIL_TIMEOUT_MS);
    const findMessage = () =>
      messages.find(
        message =>
          message.to === address.toLowerCase() &&
          !consumedMessages.has(message) &&
          isMatch(message),
      );
    while (!findMessage()) {
      await once(emitter, 'message', { signal }).catch(() => {
        throw new Error(`No mail to ${address} arrived within ${MAIL_TIMEOUT_MS} ms.`);
      });
    }
    const message = findMessage();
    consumedMessages.add(message);
    return message;
  }

  return {
    url: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    messages,
    waitForMessage,
    waitForCode: async address => (await waitForMessage(address, ({ code }) => code)).code,
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
