// Serves the app to a browser through react-native-web. PORT selects the port; 0 takes a free one.
const Metro = require('metro');
const { createMetroConfig } = require('./previewServer/metroConfig');
const { servePage } = require('./previewServer/pageMiddleware');

const HOST = '127.0.0.1';
const DEFAULT_PORT = 8080;

async function startServer() {
  const port = Number(process.env.PORT ?? DEFAULT_PORT);
  const { httpServer } = await Metro.runServer(createMetroConfig(port), {
    host: HOST,
    unstable_extraMiddleware: [servePage],
    waitForBundler: true,
    watch: true,
  });
  console.log(
    `Dino Steps preview: http://${HOST}:${httpServer.address().port}/`,
  );
}

startServer();
