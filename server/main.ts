import { listenOnPort } from "./listenOnPort";
import { createPackHost, DEFAULT_PACK_HOST_PORT } from "./packHost";

listenOnPort(createPackHost(process.env.PACKS_DIRECTORY ?? "packs"), "PACK_HOST_PORT", DEFAULT_PACK_HOST_PORT).then(
  (port) => console.log(`Pack host: http://localhost:${port}/packs/index.json`),
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
