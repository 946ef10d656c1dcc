// Promise-based calls between the page and a worker. `target` is a Worker, its scope or a MessagePort.

/** Calls the function `name` that the other side of `target` passed to serveCalls. */
export function callRemote(target, name, argument, transferables = []) {
  const { port1, port2: responsePort } = new MessageChannel();
  target.postMessage({ name, argument, responsePort }, [
    responsePort,
    ...transferables,
  ]);
  return new Promise((resolve, reject) => {
    target.onerror = ({ message }) =>
      reject(new Error(message ?? `the worker for ${name} failed to load`));
    port1.onmessage = ({ data }) => {
      port1.close();
      if (data.errorMessage) reject(new Error(data.errorMessage));
      else resolve(data.result);
    };
  });
}

export function serveCalls(target, functions) {
  target.onmessage = async ({ data: { name, argument, responsePort } }) => {
    try {
      responsePort.postMessage({ result: await functions[name](argument) });
    } catch (error) {
      responsePort.postMessage({ errorMessage: String(error) });
    }
  };
}
