const { fork } = require('node:child_process');
const path = require('node:path');

module.exports = async () => {
  const server = fork(path.join(__dirname, 'serve.mts'), { execArgv: ['--import', 'tsx'] });
  process.env.EXPO_PUBLIC_API_URL = await new Promise((resolve, reject) => {
    server.once('message', resolve);
    server.once('exit', (code) => reject(new Error(`The test server ended with ${code}`)));
  });
  globalThis.stopServer = () => void server.kill();
};
