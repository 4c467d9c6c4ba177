const { once } = require('node:events');
const { createServer } = require('node:http');
const { join } = require('node:path');
const handler = require('serve-handler');

/** Serves one of the project's folders on a free local port. */
const serve = async (folder) => {
  const options = { public: join(__dirname, '..', '..', folder), cleanUrls: ['/', '/index.html'] };
  const server = createServer((request, response) => handler(request, response, options));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  };
};

module.exports = { serve };
