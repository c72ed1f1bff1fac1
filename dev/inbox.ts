import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface Message {
  to: string;
  text: string;
}

export const codeIn = (message?: Message) => message?.text.match(/\d{6}/)?.[0];

/** An SMTP server on loopback, for the real mailer to talk to. */
export async function openInbox(onMessage: (message: Message) => void) {
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ text = '' }) => {
        for (const { address } of envelope.rcptTo) onMessage({ to: address, text });
        done();
      }, done);
    },
  });
  const server = smtp.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => new Promise<void>(resolve => smtp.close(resolve)),
  };
}
