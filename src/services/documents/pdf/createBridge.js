/**
 * Returns one end of the request-response channel between the app and the PDF page. Both ends use
 * this module; the messages are JSON strings.
 *
 * @param {(message: string) => void} postMessage Sends to the other end.
 * @param {Record<string, (params: object) => *>} handlers The methods that the other end can call.
 */
export function createBridge(postMessage, handlers) {
  const pendingRequestsById = new Map();
  let lastRequestId = 0;

  async function answerRequest({ id, method, params }) {
    try {
      postMessage(JSON.stringify({ id, result: await handlers[method](params) }));
    } catch (error) {
      postMessage(JSON.stringify({ id, error: { name: error.name, message: error.message } }));
    }
  }

  function settleRequest({ id, result, error }) {
    const request = pendingRequestsById.get(id);
    pendingRequestsById.delete(id);
    if (error) {
      request?.reject(Object.assign(new Error(error.message), { name: error.name }));
    } else {
      request?.resolve(result);
    }
  }

  return {
    /** Calls a handler of the other end and resolves to its result. */
    sendRequest(method, params = {}) {
      lastRequestId += 1;
      const id = lastRequestId;
      return new Promise((resolve, reject) => {
        pendingRequestsById.set(id, { resolve, reject });
        postMessage(JSON.stringify({ id, method, params }));
      });
    },

    /** Calls a handler of the other end, which sends no response. */
    sendNotification(method, params = {}) {
      postMessage(JSON.stringify({ method, params }));
    },

    receiveMessage(text) {
      const message = JSON.parse(text);
      if (message.method === undefined) {
        settleRequest(message);
      } else if (message.id === undefined) {
        handlers[message.method](message.params);
      } else {
        answerRequest(message);
      }
    },
  };
}
