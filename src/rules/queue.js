/** Returns `enqueue(task)`, which runs tasks one after another. A failure reaches only its caller. */
export function createQueue() {
  let last = Promise.resolve();
  return (task) => {
    const run = () => task();
    last = last.then(run, run);
    return last;
  };
}
