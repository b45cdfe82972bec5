import { once } from "node:events";
import type { Server } from "node:net";

/** Listens on the port in the environment variable `variableName`, and rejects with a message that names the fix. */
export async function listenOnPort(
  server: Server,
  variableName: string,
  defaultPort: number,
  hostname?: string,
): Promise<number> {
  const value = process.env[variableName] ?? String(defaultPort);
  const port = Number(value);
  if (!Number.isInteger(port) || port < 1 || port > 65535)
    throw new Error(`${variableName} must be a port from 1 to 65535, got "${value}".`);
  try {
    await once(server.listen(port, hostname), "listening");
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== "EADDRINUSE") throw error;
    throw new Error(`Port ${port} is in use. Stop the program that uses it, or set ${variableName} to another port.`);
  }
  return port;
}
