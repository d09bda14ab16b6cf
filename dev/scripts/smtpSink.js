const {simpleParser} = require('mailparser');
const {SMTPServer} = require('smtp-server');

const {LOOPBACK_HOST} = require('./processes');

const LINK_PATTERN = /\b[a-z]+:\/\/[^\s<>"]+/g;

function summarizeEmail({to, subject, text = '', html}) {
  const links = text.match(LINK_PATTERN) ?? [];
  return {to: to.value[0].address, subject, text, html, links};
}

/** Listens on a free port, and passes every e-mail to `onEmail` undelivered. */
function startSmtpSink(onEmail) {
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData(stream, _session, callback) {
      simpleParser(stream)
        .then(message => onEmail(summarizeEmail(message)))
        .then(() => callback(), callback);
    },
  });
  return new Promise((resolve, reject) => {
    server.on('error', reject);
    server.listen(0, LOOPBACK_HOST, () =>
      resolve({
        url: `smtp://${LOOPBACK_HOST}:${server.server.address().port}`,
        stop: () => new Promise(onClose => server.close(onClose)),
      }),
    );
  });
}

module.exports = {startSmtpSink};
