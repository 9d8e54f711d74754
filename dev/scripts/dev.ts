// `npm run dev`: prepares the database, then runs the API, a worker and Expo.

import {
  BIND_HOST,
  createExpoCommand,
  DEV_PORTS,
  getLanAddresses,
  IS_LAN,
  printAppAddresses,
  requireDevPorts,
  runServers,
  startBackgroundCommand,
} from "./lib/devServers";
import { LOOPBACK_HOST, SERVER_DIRECTORY } from "./lib/environment";
import { getServerEnvironment, prepareDatabase } from "./lib/python";
import { runScript } from "./lib/runScript";

function getAllowedHosts(): string {
  const lanAddresses = IS_LAN ? getLanAddresses() : [];
  return [LOOPBACK_HOST, "localhost", ...lanAddresses, process.env.DJANGO_ALLOWED_HOSTS]
    .filter(Boolean)
    .join(",");
}

runScript(async () => {
  await requireDevPorts();
  const env = { ...(await getServerEnvironment()), DJANGO_ALLOWED_HOSTS: getAllowedHosts() };
  await prepareDatabase(env, ["--steps", "foreground"]);

  printAppAddresses();
  console.log(`The sample clips have synthetic voices. To add recordings of real speakers:
  poetry -C server run python manage.py import_starter_catalog
`);

  const stopBackgroundLoad = startBackgroundCommand({
    command: "python -m database --steps background",
    env,
  });
  try {
    await runServers([
      {
        name: "The API",
        command: `gunicorn --bind ${BIND_HOST}:${DEV_PORTS.apiPort} --workers 2 --log-level error`,
        cwd: SERVER_DIRECTORY,
        env,
      },
      {
        name: "The worker",
        command: "celery --quiet -A config worker --concurrency 2",
        cwd: SERVER_DIRECTORY,
        env,
      },
      createExpoCommand(),
    ]);
  } finally {
    stopBackgroundLoad();
  }
});
