/** Wraps operation so that a call made while another is pending rejects, as on Android. */
export function rejectConcurrentCalls(operationName, operation) {
  let isPending = false;
  return async (...operationArguments) => {
    if (isPending) {
      throw new Error(`${operationName} was called while a previous call was pending`);
    }
    isPending = true;
    try {
      return await operation(...operationArguments);
    } finally {
      isPending = false;
    }
  };
}
