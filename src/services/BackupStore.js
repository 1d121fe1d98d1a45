/**
 * BackupStore: what the app needs from a platform cloud in order to keep one backup folder there.
 *
 * An entry file hands an adapter in as `services.backupStore`. Without one, the app says that
 * cloud backup is unavailable. docs/backup-adapter.md tells how to write and test one.
 *
 * A call that fails rejects with an Error. Its `code` is 'conflict' when the backup is not the one
 * to be replaced, and 'refused' when the cloud said no. Anything else means that the cloud could
 * not be reached.
 *
 * @typedef {object} BackupStore
 * @property {(snapshot: Snapshot) => Promise<void>} write Makes the snapshot the backup. Wherever
 *   it is cut off, either the previous backup or the new one is there, whole.
 * @property {() => Promise<Backup | null>} restore Opens the backup, and gives null only when there
 *   is certainly none. It is called before each write, so it downloads nothing ahead.
 *
 * @typedef {object} Snapshot
 * @property {string} revision A UUID, new for each write.
 * @property {string | null} replaces The revision that the store must hold, or null for none.
 * @property {string[]} names Every entry, as a path in the folder. Only 'logbook.json' changes its
 *   content, so any other entry that the store has is kept without being read.
 * @property {(name: string) => Promise<Uint8Array | null>} read Null for a file that is missing
 *   from the phone.
 *
 * @typedef {object} Backup
 * @property {string} revision
 * @property {(name: string) => Promise<Uint8Array | null>} read Null only when the backup has no
 *   such entry.
 */
