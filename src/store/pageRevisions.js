const UUID_PATTERN = /^[\da-f-]{36}$/i;

/**
 * A page's revision is a random id that is stored in the page's row. Pages are immutable, so a
 * changed page is a new array and gets a new revision. A backup can thus tell which pages it lacks
 * without serializing the others.
 */
export function createPageRevisions(newId) {
  const revisionByPage = new WeakMap();
  return {
    getRevision(page) {
      if (!revisionByPage.has(page)) revisionByPage.set(page, newId());
      return revisionByPage.get(page);
    },

    /** Ignores a malformed `revision`, so that `page` gets a new one and is backed up again. */
    setRevision(page, revision) {
      if (UUID_PATTERN.test(revision)) revisionByPage.set(page, revision);
    },
  };
}
