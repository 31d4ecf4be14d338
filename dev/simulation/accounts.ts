import { randomUUID } from 'node:crypto';
import { SimulatedDevice } from './simulatedDevice';

export interface Login {
  email: string;
  password: string;
}

export function createLogin(): Login {
  return { email: `${randomUUID()}@example.com`, password: 'correct horse battery' };
}

/** Signs up on the first of `baseUrls` and in on the others, with one new device for each. */
export async function signInDevices(
  baseUrls: readonly string[],
  login = createLogin(),
): Promise<SimulatedDevice[]> {
  const devices: SimulatedDevice[] = [];
  for (const baseUrl of baseUrls) {
    const device = await SimulatedDevice.create(baseUrl);
    const { session } = device.services;
    await (devices.length === 0
      ? session.signUp({ ...login, displayName: 'Alex' })
      : session.logIn(login));
    devices.push(device);
  }
  return devices;
}
