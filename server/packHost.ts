import { createServer, type RequestListener, type Server } from "node:http";

import sirv from "sirv";

const URL_PREFIX = "/packs/";

export const DEFAULT_PACK_HOST_PORT = 8082;

/** Serves `directory` under /packs/, without logging requests. */
export function createPackHost(directory: string): Server {
  // `dev` makes sirv read the directory for each request, so that a published pack needs no restart.
  const serveFile = sirv(directory, {
    dev: true,
    etag: true,
    extensions: [],
    setHeaders(response, pathname) {
      response.setHeader(
        "Cache-Control",
        pathname.endsWith(".zip") ? "public, max-age=31536000, immutable" : "no-cache",
      );
    },
  });

  const handleRequest: RequestListener = (request, response) => {
    // The files are public, and the browser preview runs on another port.
    response.setHeader("Access-Control-Allow-Origin", "*");
    if (request.method !== "GET" && request.method !== "HEAD")
      return void response.writeHead(405, { Allow: "GET, HEAD" }).end();
    if (!request.url?.startsWith(URL_PREFIX)) return void response.writeHead(404).end();
    request.url = request.url.slice(URL_PREFIX.length - 1);
    serveFile(request, response);
  };
  return createServer(handleRequest);
}
