const DEFAULT_FREE_SPACE_BYTES = 32e9;

export interface FakeFile {
  bytes: Uint8Array;
  modifiedAtMs: number;
}

/** The storage under the fake FileStore and KeyValueStore, with faults that span both. */
export interface FakeDisk {
  files: Map<string, FakeFile>;
  items: Map<string, string>;
  /** Falls as data is written and rises as it is deleted. Null is unreported and unlimited. */
  freeSpaceBytes: number | null;
  /** Counts every write, move and delete that was attempted, in both stores. */
  writeCount: number;
  /** True once the write chosen by `killAtWrite` has been reached. */
  isKilled: boolean;
  /** Interrupts the `writeNumber`th write from now, counted from 1. Later writes succeed. */
  failAtWrite: (writeNumber: number) => void;
  /** Like `failAtWrite`, but every later write rejects too and changes nothing. */
  killAtWrite: (writeNumber: number) => void;
  /** Applies `write`, or throws if a fault is due or the disk is full. */
  runWrite: (write: DiskWrite) => void;
}

interface DiskWrite {
  /** Names the operation in the error message. */
  description: string;
  /** Negative when the write frees space. */
  addedBytes: number;
  apply: () => void;
  /** The effect of an interrupted write. An atomic write has none. */
  applyPartially?: () => void;
}

/** Starts with a copy of the content and free space of `source`, and with no fault pending. */
export function createFakeDisk(source?: FakeDisk): FakeDisk {
  let fault: { writeCount: number; isKill: boolean } | null = null;

  const disk: FakeDisk = {
    files: new Map(source?.files),
    items: new Map(source?.items),
    freeSpaceBytes: source ? source.freeSpaceBytes : DEFAULT_FREE_SPACE_BYTES,
    writeCount: 0,
    isKilled: false,
    failAtWrite(writeNumber) {
      fault = { writeCount: disk.writeCount + writeNumber, isKill: false };
    },
    killAtWrite(writeNumber) {
      fault = { writeCount: disk.writeCount + writeNumber, isKill: true };
    },
    runWrite({ description, addedBytes, apply, applyPartially }) {
      if (disk.isKilled) throw new Error(`${description} was called after the process was killed`);
      disk.writeCount += 1;
      if (disk.writeCount === fault?.writeCount) {
        disk.isKilled = fault.isKill;
        applyPartially?.();
        throw new Error(`${description} was interrupted at write ${disk.writeCount}`);
      }
      if (disk.freeSpaceBytes !== null && addedBytes > disk.freeSpaceBytes) {
        applyPartially?.();
        throw new Error(
          `${description} needs ${addedBytes} bytes, ${disk.freeSpaceBytes} are free`,
        );
      }
      apply();
      if (disk.freeSpaceBytes !== null) disk.freeSpaceBytes -= addedBytes;
    },
  };
  return disk;
}
