import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { createMemoryStorage } from '../dev/fakes/memoryStorage.js';
import { createNodeSqlite } from '../dev/fakes/nodeSqlite.js';
import { writeStoredAccount, writeTokenPair } from '../src/auth/authStorage.js';
import { listOutboxEntries } from '../src/database/outboxQueries.js';
import { createClient } from '../src/sync/createClient.js';
import { createFetch } from './network.mjs';

const CRASHED = Symbol('crashed');

/** One phone: the real client on SQLite, whose process can end before any call to a service. */
export class Device {
  sqlite = createNodeSqlite();
  secureStorage = createMemoryStorage();
  settingsStorage = createMemoryStorage();
  /** The changes that the user saved, and has not discarded or applied again. */
  editNamesByChangeId = new Map();
  remainingCallCount = Infinity;
  /** Whether a refresh token was revoked, or is replayed and can count as reused. */
  canBeRefused = false;
  /** The network of the current step: resolves with what the device receives for a request. */
  handleRequest = null;

  /** `onError` receives the errors that the client reports as unexpected or would swallow. */
  constructor({ name, user, clockOffsetMs, time, onError }) {
    Object.assign(this, { name, user, clockOffsetMs, time, onError });
  }

  get account() {
    return this.client.getAccount();
  }

  async storeSignIn(tokenPair) {
    const { entity, ...profile } = this.user;
    await writeTokenPair(this, profile.id, tokenPair);
    await writeStoredAccount(this, { user: profile, isReauthenticationRequired: false });
  }

  /** Starts a client on the stored data. The previous one is abandoned, as after a crash. */
  async launch() {
    await this.connection?.close();
    const launchId = Symbol('launch');
    this.launchId = launchId;
    const guardCall =
      call =>
      (...parameters) => {
        if (this.launchId === launchId && this.remainingCallCount-- === 0) {
          this.launchId = null;
          this.reportCrash(CRASHED);
        }
        return this.launchId === launchId ? call(...parameters) : new Promise(() => {});
      };
    const guardStorage = storage => ({ ...storage, setItem: guardCall(storage.setItem) });
    const handleRequest = async request => {
      // A page is stored while the next is requested. A crash during those statements loses the
      // request, which would otherwise race the following steps.
      await yieldToEventLoop();
      if (this.launchId !== launchId) {
        return new Promise(() => {});
      }
      try {
        return await this.handleRequest(request);
      } catch (error) {
        this.onError(error);
        throw error;
      }
    };
    const open = async name => {
      this.connection = await this.sqlite.open(name);
      return { ...this.connection, execute: guardCall(this.connection.execute) };
    };
    this.client = createClient({
      services: {
        apiUrl: 'http://api.gridcall.test',
        fetch: guardCall(createFetch({ user: this.user, time: this.time, handleRequest })),
        sqlite: { ...this.sqlite, open },
        secureStorage: guardStorage(this.secureStorage),
        settingsStorage: guardStorage(this.settingsStorage),
        clock: { getNow: () => Date.now() + this.clockOffsetMs },
        crashReporter: { setUserId: () => {}, recordError: this.onError },
      },
    });
    await this.client.start();
  }

  /**
   * Runs `task`. After `callCount` SQL statements, storage writes and requests, the process ends
   * and a new one launches. Resolves with whether that happened.
   */
  async runUntilCrash(callCount, task) {
    this.remainingCallCount = callCount ?? Infinity;
    const crash = new Promise(resolve => {
      this.reportCrash = resolve;
    });
    const hasCrashed = (await Promise.race([crash, task()])) === CRASHED;
    this.remainingCallCount = Infinity;
    if (hasCrashed) {
      await this.launch();
    }
    return hasCrashed;
  }

  deleteDatabases() {
    return Promise.all(this.sqlite.listNames().map(this.sqlite.remove));
  }

  /** Reads the database without counting towards a crash. Call it between transactions. */
  query(sql, params) {
    return this.connection.execute(sql, params);
  }

  listOutbox() {
    return listOutboxEntries((sql, params) => this.query(sql, params));
  }

  /** Returns the stored rows as `[scopeKey, rows]` pairs; a scope key can repeat. */
  async listScopes() {
    const records = await this.query('SELECT scope_key, entity, data FROM records');
    return records.map(({ scope_key: scopeKey, entity, data }) => [
      scopeKey,
      [{ entity, ...JSON.parse(data) }],
    ]);
  }
}
