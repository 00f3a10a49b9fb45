import { once } from "node:events";
import { createServer } from "node:http";
import sirv from "sirv";

/** Serves a built app on loopback. Resolves to the server and its address. */
export async function serve(folder, port) {
  const server = createServer(sirv(folder, { etag: true })).listen(port, "127.0.0.1");
  await once(server, "listening");
  return { server, address: `http://127.0.0.1:${server.address().port}/` };
}
