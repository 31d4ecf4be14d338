/** One seeded history of three devices on one account, with faults, checked against the oracle. */
import assert from 'node:assert/strict';
import { millisecondsInDay } from 'date-fns/constants';
import sumBy from 'lodash-es/sumBy';
import type { ApiSchemas } from '../../src/services/api/apiClient';
import { decks, entries } from '../../src/services/database/schema/userData';
import { listRejectedEdits } from '../../src/services/sync/rejectedEdits';
import { signInDevices } from './accounts';
import {
  chooseEdit,
  performEdit,
  pickCard,
  PRIVATE_CARDS,
  readSnapshot,
  SCANNED_CARD,
} from './edits';
import { Oracle, toRelativeEdit, type Edit } from './oracle';
import { Random } from './random';
import type { SimulatedDevice } from './simulatedDevice';

const STEP_COUNT = 45;
const CLOCK_SKEWS_MS = [-millisecondsInDay, 0, millisecondsInDay];
const FAULTS = [
  'lostRequest',
  'lostResponse',
  'repeatedRequest',
  'serverError',
  'killBeforeStoring',
  'killWhileStoring',
  'editDuringSync',
  'otherDeviceDuringSync',
] as const;

export type EventName = (typeof FAULTS)[number] | 'edit' | 'lateRequest' | 'clockChange';

interface Participant {
  device: SimulatedDevice;
  privateCard: string;
  /** The device's own edits in order, without times. */
  privateOracle: Oracle;
  isOffline: boolean;
  isSyncing: boolean;
  /** The duration of its longest sync, which bounds its clock error; Infinity if uncalibrated. */
  maxClockErrorMs: number;
}

class History {
  readonly events: EventName[] = [];
  private readonly oracle = new Oracle();
  private readonly undeliveredEdits = new Map<string, { edit: Edit; editTime: number }>();
  /** Copies of earlier pushes, which the network may still deliver. */
  private readonly lateRequests: Request[] = [];
  private readonly participants: Participant[];
  private scanCount = 0;
  /** The engine absorbs an error thrown inside a request, so it is kept here. */
  private readonly interleavedErrors: unknown[] = [];

  constructor(
    private readonly random: Random,
    devices: SimulatedDevice[],
  ) {
    this.participants = devices.map((device, index) => ({
      device,
      privateCard: PRIVATE_CARDS[index] ?? '',
      privateOracle: new Oracle(),
      isOffline: false,
      isSyncing: false,
      maxClockErrorMs: Infinity,
    }));
  }

  async run(): Promise<void> {
    for (const participant of this.participants) {
      participant.device.clockSkewMs = this.random.pickItem(CLOCK_SKEWS_MS);
      if (this.random.hasChance(70)) {
        participant.maxClockErrorMs = 0;
        await this.sync(participant, 0);
      }
    }
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
      const participant = this.random.pickItem(this.participants);
      await this.runStep(participant);
      await this.checkOwnEdits(participant);
    }
    for (const participant of [...this.participants, ...this.participants]) {
      participant.isOffline = false;
      await this.sync(participant, 0);
    }
    await this.checkFinalState();
  }

  private async runStep(participant: Participant): Promise<void> {
    const roll = this.random.getInteger(100);
    if (roll < 55) {
      await this.edit(participant);
    } else if (roll < 87) {
      await this.sync(participant, 45);
    } else if (roll < 93) {
      participant.isOffline = !participant.isOffline;
    } else if (roll < 96) {
      participant.device.clockSkewMs = this.random.pickItem(CLOCK_SKEWS_MS);
      participant.maxClockErrorMs = Infinity;
      this.events.push('clockChange');
    } else if (this.lateRequests.length > 0) {
      await this.deliver(this.random.pickItem(this.lateRequests));
      this.events.push('lateRequest');
    }
  }

  private async edit(participant: Participant): Promise<void> {
    const { device, privateCard, privateOracle } = participant;
    const { database, sync } = device.services;
    const snapshot = await readSnapshot(database);
    const userEdit = chooseEdit(this.random, snapshot, privateCard);
    const { isFirstPullComplete } = sync.state.getState();
    const edit = isFirstPullComplete ? userEdit : toRelativeEdit(userEdit, snapshot);
    const startTime = Date.now();
    const { id, updatedAt } = await performEdit(database, userEdit);
    const clockErrorMs = Math.max(startTime - updatedAt, updatedAt - Date.now());
    // A sync in progress has not added its duration to the bound yet.
    if (!participant.isSyncing) {
      assert.ok(
        clockErrorMs <= participant.maxClockErrorMs,
        `Edit time is ${clockErrorMs} ms off.`,
      );
    }
    this.undeliveredEdits.set(id, { edit, editTime: updatedAt });
    privateOracle.applyEdit(userEdit, 0, 0);
    this.scanCount += Number(edit.type === 'scan' && edit.entry.startsWith(SCANNED_CARD));
    this.events.push('edit');
  }

  private async sync(participant: Participant, faultPercentage: number): Promise<void> {
    const { device } = participant;
    device.fetchSync = request => this.sendWithFaults(participant, request, faultPercentage);
    participant.isSyncing = true;
    const startTime = Date.now();
    await device.services.sync.syncNow();
    participant.maxClockErrorMs = Math.max(participant.maxClockErrorMs, Date.now() - startTime + 1);
    participant.isSyncing = false;
    device.beforeStatement = () => undefined;
    device.fetchSync = fetch;
    if (device.isKilled) {
      await device.restart();
    }
  }

  private async sendWithFaults(
    participant: Participant,
    request: Request,
    faultPercentage: number,
  ): Promise<Response> {
    if (participant.isOffline) {
      throw new TypeError('Network request failed');
    }
    const fault = this.random.hasChance(faultPercentage) ? this.random.pickItem(FAULTS) : null;
    if (fault) {
      this.events.push(fault);
    }
    if (request.method === 'POST') {
      const { url, method, headers } = request;
      this.lateRequests.push(
        new Request(url, { method, headers, body: await request.clone().text() }),
      );
    }
    if (fault === 'lostRequest') {
      throw new TypeError('Network request failed');
    }
    const response = await this.deliver(request);
    const { device } = participant;
    switch (fault) {
      case 'lostResponse':
        throw new TypeError('Network request failed');
      case 'repeatedRequest':
        return this.deliver(request);
      case 'serverError':
        return new Response('Bad gateway', { status: 502 });
      case 'killBeforeStoring':
        device.kill();
        break;
      case 'killWhileStoring': {
        let remainingCount = 1 + this.random.getInteger(8);
        device.beforeStatement = () => void (--remainingCount === 0 && device.kill());
        break;
      }
      case 'editDuringSync':
        // An edit that a scheduled kill interrupts was never shown, so none is made.
        device.beforeStatement = () => undefined;
        await this.edit(participant).catch(error => this.interleavedErrors.push(error));
        break;
      case 'otherDeviceDuringSync':
        await this.runIdleDevice().catch(error => this.interleavedErrors.push(error));
        break;
    }
    return response;
  }

  private async runIdleDevice(): Promise<void> {
    const participant = this.participants.find(({ isSyncing }) => !isSyncing);
    if (participant) {
      await this.edit(participant);
      await this.sync(participant, 20);
    }
  }

  /** Sends `request` to the server, and tells the oracle of each edit's first arrival. */
  private async deliver(request: Request): Promise<Response> {
    if (request.method === 'GET') {
      // Small pages make faults fall in the middle of a pull.
      const url = new URL(request.url);
      url.searchParams.set('limit', String(1 + this.random.getInteger(5)));
      return fetch(url, { headers: request.headers });
    }
    const body = await request.clone().text();
    const response = await fetch(request.url, { method: 'POST', headers: request.headers, body });
    const result = (await response.json()) as ApiSchemas['PushResponse'];
    for (const { id } of (JSON.parse(body) as ApiSchemas['PushRequest']).mutations) {
      const delivery = this.undeliveredEdits.get(id);
      if (delivery) {
        this.oracle.applyEdit(delivery.edit, delivery.editTime, result.serverTime);
        this.undeliveredEdits.delete(id);
      }
    }
    return new Response(JSON.stringify(result), { status: response.status });
  }

  private async checkOwnEdits({ device, privateCard, privateOracle }: Participant): Promise<void> {
    assert.deepEqual(
      pickCard(await readSnapshot(device.services.database), privateCard),
      pickCard(privateOracle.getSnapshot(), privateCard),
    );
  }

  private async checkFinalState(): Promise<void> {
    assert.equal(this.interleavedErrors[0], undefined);
    assert.equal(this.undeliveredEdits.size, 0, 'An edit never reached the server.');
    for (const participant of this.participants) {
      const { services, reportedErrors } = participant.device;
      const snapshot = await readSnapshot(services.database);
      assert.equal(reportedErrors[0], undefined);
      assert.equal(services.sync.state.getState().pendingCount, 0);
      assert.equal((await listRejectedEdits(services.database.reader)).length, 0);
      await checkEqualsServer(participant.device);
      await this.checkOwnEdits(participant);
      const scannedEntries = Object.values(pickCard(snapshot, SCANNED_CARD));
      assert.equal(sumBy(scannedEntries, 'quantity'), this.scanCount, 'Scans do not add up.');
      assert.deepEqual(snapshot, this.oracle.getSnapshot());
    }
  }
}

/** Compares every column of every entry and deck, tombstones included. */
async function checkEqualsServer({ services }: SimulatedDevice): Promise<void> {
  const { rows } = await services.api.request(client => client.GET('/sync'));
  const { reader } = services.database;
  const localRows = [
    ...(await reader.select().from(entries)),
    ...(await reader.select().from(decks)),
  ];
  const indexById = (list: { id: string }[]): object =>
    Object.fromEntries(list.map(row => [row.id, { ...row }]));
  assert.deepEqual(indexById(localRows), indexById([...rows.entries, ...rows.decks]));
}

/** Runs the history of `seed` and returns its events. Throws when an invariant is violated. */
export async function runHistory(baseUrls: readonly string[], seed: number): Promise<EventName[]> {
  const random = new Random(seed);
  const devices = await signInDevices(PRIVATE_CARDS.map(() => random.pickItem(baseUrls)));
  try {
    const history = new History(random, devices);
    await history.run();
    return history.events;
  } finally {
    await Promise.all(devices.map(device => device.dispose()));
  }
}
