import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { waitUntil } from './waitUntil.js';

/**
 * Starts a local SMTP server that collects `{ to, subject, text, html }` in `mails`.
 * While `refusalCode` is set, it refuses every recipient with that reply code.
 */
export async function startMailSink() {
  const readMails = new Set();
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, session, callback) {
      if (!sink.refusalCode) return callback();
      sink.refusedAddresses.push(address);
      callback(Object.assign(new Error(`Refused ${address}`), { responseCode: sink.refusalCode }));
    },
    async onData(stream, session, callback) {
      const { subject, text, html } = await simpleParser(stream);
      for (const { address } of session.envelope.rcptTo) {
        sink.mails.push({ to: address, subject, text, html });
      }
      callback();
    },
  });
  // A server process that exits resets its pooled connections.
  smtpServer.on('error', () => {});
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');

  function takeUnreadMail(address) {
    const mail = sink.mails.find(each => each.to === address && !readMails.has(each));
    if (!mail) throw new Error(`No unread mail to ${address}`);
    readMails.add(mail);
    return mail;
  }

  const sink = {
    url: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    mails: [],
    refusalCode: undefined,
    refusedAddresses: [],
    /** Resolves with the oldest mail to `address` that no earlier call returned. */
    waitForMail: address => waitUntil(() => takeUnreadMail(address)),
    /** Like `waitForMail`, but skips mails without a code and resolves with the code. */
    async waitForCode(address) {
      const { text } = await sink.waitForMail(address);
      return /^\d{6}$/m.exec(text)?.[0] ?? sink.waitForCode(address);
    },
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
  return sink;
}
