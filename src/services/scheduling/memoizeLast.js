/** Returns a function that calls calculate only when an argument differs from the previous call's. */
export function memoizeLast(calculate) {
  let lastCall = null;
  return (...args) => {
    if (lastCall === null || args.some((value, index) => value !== lastCall.args[index])) {
      lastCall = { args, result: calculate(...args) };
    }
    return lastCall.result;
  };
}
