/** Rejects with the code 'timeout' when `promise` has not settled after `ms`. */
export function withTimeout(promise, ms) {
  let timer;
  const expiry = new Promise((_, reject) => {
    timer = setTimeout(
      () => reject(Object.assign(new Error(`No answer after ${ms} ms`), { code: 'timeout' })),
      ms,
    );
  });
  return Promise.race([promise, expiry]).finally(() => clearTimeout(timer));
}
