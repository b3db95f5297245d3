import { RETRY_MS } from '@/constants/timings';
import { FaultError, faultOf, needsOwner, type Fault } from '@/domain/faults';
import { Timer, type Cancel } from '../Clock';
import type { Commands } from './Commands';
import { Connection } from './Connection';
import { EventQueue } from './EventQueue';
import { SharedScan } from './SharedScan';
import type { PairedUnit, SessionEvent, SessionParts, Target } from './types';

/**
 * Keeps the phone connected to at most one vehicle. Closing a connection runs listeners, which may
 * call back in, so each method sets its own state first.
 */
export class UnitSession {
  readonly events = new EventQueue<SessionEvent>();
  readonly scan: SharedScan;

  private target: Target | null = null;
  /** Live, being attempted, or being paired. There is never a second one. */
  private connection: Connection | null = null;
  private pairing: Connection | null = null;
  private watcher: symbol | null = null;
  private visible = true;
  private waitingForOwner = false;
  private radioFault: Fault | null = null;
  private readonly retry: Timer;
  private stopScan: Cancel | null = null;
  /** A unit that advertises but fails every attempt gets one early try per retry, not a flood. */
  private scanHitUsed = false;

  constructor(private readonly parts: SessionParts) {
    this.retry = new Timer(parts.clock);
    this.scan = new SharedScan(parts.link);
  }

  /** The live connection to this vehicle. */
  connected(vehicleId: string): Connection | null {
    const { connection } = this;
    const ours = this.target?.vehicleId === vehicleId && connection !== this.pairing;
    return ours && connection?.status && !connection.dropIfStale() ? connection : null;
  }

  commands(vehicleId: string): Commands {
    const connection = this.connected(vehicleId);
    if (!connection) throw new FaultError('notConnected');
    return connection.commands;
  }

  /**
   * Connects to this vehicle, and keeps trying until the latest watch is cancelled. Cancelling
   * leaves a live connection, or an attempt under way, as it is.
   */
  watch(target: Target): Cancel {
    const switching = this.target?.vehicleId !== target.vehicleId || this.pairing !== null;
    this.target = target;
    if (switching) this.hangUp();
    const watcher = (this.watcher = Symbol());
    this.tryAgain();
    return () => {
      if (this.watcher === watcher) this.stopRetrying();
    };
  }

  /** Makes an attempt now, even after a fault that stopped the retries. */
  tryAgain(): void {
    this.waitingForOwner = false;
    if (!this.connection) void this.attempt(true);
  }

  stopRetrying(): void {
    this.watcher = null;
    this.stopSearching();
  }

  forget(vehicleId: string): void {
    if (this.target?.vehicleId !== vehicleId) return;
    this.target = null;
    if (this.connection === this.pairing) this.stopRetrying();
    else this.hangUp();
  }

  release(): void {
    this.target = null;
    this.hangUp();
  }

  /** Says why Bluetooth cannot be used, or with null that it can again. */
  setRadioFault(fault: Fault | null): void {
    if (fault === this.radioFault) return;
    this.radioFault = fault;
    if (fault) this.connection?.channel.close(fault);
    this.tryNow();
  }

  /** In the background a live link is kept, but a lost one is not sought. */
  setVisible(visible: boolean): void {
    this.visible = visible;
    this.connection?.dropIfStale();
    this.tryNow();
  }

  /** Pairs, lets `save` store the key, and goes on as that vehicle's connection. */
  async pair(
    deviceId: string,
    pin: string,
    save: (unit: PairedUnit) => Promise<Target>,
  ): Promise<Target> {
    if (this.pairing) throw new FaultError('busy');
    const previous = this.connection;
    const connection = (this.pairing = this.newConnection());
    this.stopSearching();
    previous?.channel.close('cancelled');
    try {
      await connection.channel.open(deviceId);
      const target = await save(await connection.pair(pin));
      this.adopt(connection, target);
      return target;
    } catch (error) {
      connection.channel.close(faultOf(error));
      throw error;
    } finally {
      if (this.pairing === connection) this.pairing = null;
      this.search();
    }
  }

  cancelPairing(): void {
    this.pairing?.channel.close('cancelled');
  }

  private hangUp(): void {
    this.stopRetrying();
    this.connection?.channel.close('cancelled');
  }

  private adopt(connection: Connection, target: Target): void {
    if (connection !== this.connection) return;
    const { vehicleId } = target;
    if (this.target?.vehicleId !== vehicleId) this.stopRetrying();
    this.target = target;
    this.pairing = null;
    this.waitingForOwner = false;
    this.forward(connection, vehicleId);
    this.events.emit(
      { type: 'tokens', tokens: connection.tokenList!.tokens, vehicleId },
      { ...connection.status!, vehicleId },
    );
  }

  private newConnection(): Connection {
    const connection = (this.connection = new Connection(this.parts));
    connection.channel.closing.add(() => {
      if (this.connection === connection) this.connection = null;
    });
    return connection;
  }

  private forward(connection: Connection, vehicleId: string): void {
    connection.reports.add((report) => this.events.emit({ ...report, vehicleId }));
    connection.channel.closing.add((cause) => {
      this.waitingForOwner = needsOwner(cause);
      this.search();
      this.events.emit({ type: 'disconnected', cause, vehicleId });
    });
  }

  /** A retry on the timer stays Out of range until the link is up, so the badge does not blink. */
  private async attempt(announce: boolean): Promise<void> {
    if (!this.target || this.radioFault) return;
    const { vehicleId, deviceId, loadKey } = this.target;
    const connection = this.newConnection();
    this.forward(connection, vehicleId);
    this.retry.stop();
    if (announce) this.events.emit({ type: 'connecting', vehicleId });
    try {
      const key = await loadKey();
      if (!key) throw new FaultError('keyRefused');
      await connection.channel.open(deviceId);
      connection.channel.throwIfClosed();
      if (!announce) this.events.emit({ type: 'connecting', vehicleId });
      await connection.resume(key);
      if (connection === this.connection) this.stopSearching();
    } catch (error) {
      connection.channel.close(faultOf(error));
    }
  }

  private shouldRetry(): boolean {
    const possible = !this.connection && !this.waitingForOwner && !this.radioFault;
    return possible && this.target !== null && this.watcher !== null && this.visible;
  }

  private tryNow(): void {
    if (this.shouldRetry()) void this.attempt(true);
    else this.stopSearching();
  }

  private search(): void {
    if (!this.shouldRetry()) return this.stopSearching();
    this.retry.start(RETRY_MS, () => {
      this.scanHitUsed = false;
      void this.attempt(false);
    });
    this.stopScan ??= this.scan.listen(
      ({ deviceId }) => {
        if (deviceId !== this.target?.deviceId || this.scanHitUsed || !this.shouldRetry()) return;
        this.scanHitUsed = true;
        void this.attempt(true);
      },
      // The scan only hurries the retry along, and that goes on without it.
      () => {},
    );
  }

  private stopSearching(): void {
    this.retry.stop();
    this.stopScan?.();
    this.stopScan = null;
    this.scanHitUsed = false;
  }
}
