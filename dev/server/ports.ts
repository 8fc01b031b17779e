import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

/**
 * Returns `port` if it is free, or any free port for 0. Otherwise throws an error that tells the
 * developer to change `variableName`.
 */
export async function requireFreePort(
  host: string,
  port: number,
  variableName: string,
): Promise<number> {
  const listener = createServer().listen(port, host);
  try {
    await once(listener, 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new Error(
      `Port ${port} is in use. Stop the process that listens on it, or set ${variableName} to another port.`,
      { cause: error },
    );
  }
  const address = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return address.port;
}
