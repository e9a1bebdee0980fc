import type { KeyValueStore } from '@shooting/sync/store/key-value-store';

export interface DeviceStore extends KeyValueStore {
  /** Only where a write leaves the earlier value in the file: rewrites it without those. */
  compact?: () => void;
  /** Later writes fail. */
  close(): void;
  /** Closes the store and removes all of it from the device. */
  destroy(): Promise<void>;
}

/** `onDisplaced` is called when another browser tab takes the store over. */
export type OpenDeviceStore = (
  name: string,
  onDisplaced: () => void
) => Promise<DeviceStore>;
