import { runCommand } from '../apps/server/src/command';
import { DEV_DATABASE_URL, openDatabase } from './databases';
import { codeIn } from './inbox';
import { localKakao } from './localKakao';
import { startLocalServer } from './localServer';
import { SAMPLE_EDITOR, SAMPLE_LEARNER } from './logins';
import { buildScript } from './preview/script';
import { servePreview } from './preview/site';
import { previewStyles } from './preview/styles';
import { seedSamples } from './samples/seed';

const SERVER_PORT = 3000;
const PREVIEW_PORT = 8090;

await runCommand(async () => {
  const server = await startLocalServer({
    db: await openDatabase(DEV_DATABASE_URL),
    port: SERVER_PORT,
    kakao: localKakao,
    onMessage: message => console.log(`Sign-in code for ${message.to}: ${codeIn(message)}`),
  });

  console.log('Preparing the samples and the preview…');
  const script = () => buildScript('development');
  await Promise.all([
    script(),
    seedSamples(server.services, Intl.DateTimeFormat().resolvedOptions().timeZone),
  ]);
  const preview = await servePreview({ script, styles: previewStyles }, server.url, PREVIEW_PORT);

  console.log(`
  App      ${preview.url}       sign in with any address, or as ${SAMPLE_LEARNER}
  Desk     ${server.url}/desk  sign in as ${SAMPLE_EDITOR}
  Server   ${server.url}

Sign-in codes appear here. Reload the page after changing the app.`);
});
