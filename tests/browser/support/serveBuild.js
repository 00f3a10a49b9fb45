import { serve } from "../../../scripts/support/serve.js";

export default async function serveBuild() {
  const { server, address } = await serve("dist", 0);
  process.env.APP_ADDRESS = address;
  return () => void server.close().closeAllConnections();
}
