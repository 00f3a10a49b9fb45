import { once } from "node:events";
import { createServer } from "node:http";
import sirv from "sirv";

const NAMED_BY_CONTENT = /[0-9a-f]{32}/;

// npm gives every file of every version the same date, so a browser must not judge a page by it.
const setHeaders = (response, path) =>
  response.setHeader(
    "Cache-Control",
    NAMED_BY_CONTENT.test(path) ? "max-age=31536000, immutable" : "no-store",
  );

/** Serves a built app on loopback. Resolves to the server and its address. */
export async function serve(folder, port) {
  const server = createServer(sirv(folder, { setHeaders })).listen(port, "127.0.0.1");
  await once(server, "listening");
  return { server, address: `http://127.0.0.1:${server.address().port}/` };
}
