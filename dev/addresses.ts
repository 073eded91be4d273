import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';
import { CommandError } from '@ferngate/backend/admin/command-error';
import { LOOPBACK_HOST } from './serve';

const PREFERRED_API_PORT = 3000;
const PREFERRED_APP_PORT = 8081;

export interface DevAddresses {
  /** The interface that the API listens on. */
  apiHost: string;
  apiPort: number;
  apiUrl: string;
  appPort: number;
  /** The app in this computer's browser. */
  webUrl: string;
  /** What a sign-in link opens: Expo Go with `--lan`, and otherwise `webUrl`. */
  appUrl: string;
  corsOrigins: string[];
  /** Both are set only with `--lan`. */
  lanAddress?: string;
  expoGoUrl?: string;
}

/** Returns `preferredPort` if it is free, and otherwise a port that the system picks. */
export async function findFreePort(preferredPort: number, host: string): Promise<number> {
  const server = createServer().listen(preferredPort, host);
  await once(server, 'listening').catch(() => once(server.listen(0, host), 'listening'));
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

export function findLanAddress(interfaces = networkInterfaces()): string {
  const lanInterface = Object.values(interfaces)
    .flat()
    .find((info) => info?.family === 'IPv4' && !info.internal);
  if (!lanInterface) {
    throw new CommandError(
      '--lan found no network address. Join the network of the phone, or start without --lan.'
    );
  }
  return lanInterface.address;
}

export async function chooseAddresses({ lan }: { lan: boolean }): Promise<DevAddresses> {
  const lanAddress = lan ? process.env.LAN_ADDRESS || findLanAddress() : undefined;
  const apiHost = lanAddress ?? LOOPBACK_HOST;
  const apiPort = await findFreePort(PREFERRED_API_PORT, apiHost);
  const appPort = await findFreePort(PREFERRED_APP_PORT, 'localhost');
  const webUrl = `http://localhost:${appPort}`;
  const expoGoUrl = lanAddress && `exp://${lanAddress}:${appPort}`;
  return {
    apiHost,
    apiPort,
    apiUrl: `http://${apiHost}:${apiPort}`,
    appPort,
    webUrl,
    appUrl: expoGoUrl ? `${expoGoUrl}/--` : webUrl,
    corsOrigins: [webUrl, `http://${apiHost}:${appPort}`],
    lanAddress,
    expoGoUrl,
  };
}
