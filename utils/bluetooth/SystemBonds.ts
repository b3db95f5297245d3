/** The bonds that the system keeps, as far as it lets an app reach them. */
export interface SystemBonds {
  /**
   * Pairs with a connected device unless it is bonded already. Resolves false when that is left to
   * the system, which then pairs on the first encrypted read.
   */
  ensure(deviceId: string): Promise<boolean>;
  /** Rejects, or never settles, when the bond stays. Bluetooth must be on. */
  remove(deviceId: string): Promise<void>;
}
