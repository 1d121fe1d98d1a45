/**
 * The strings in a `toJSON()` tree that are not inside a <Text>. A browser displays them, but the
 * native renderer reports an error, and the test renderer checks nothing.
 */
export function findBareStrings(node) {
  if (typeof node === 'string') return [node];
  if (!node || node.type === 'Text') return [];
  return (node.children ?? []).flatMap(findBareStrings);
}
