import { createThread } from "./threads";

/** Globals of the JavaScript thread that worklets must not use. */
const MISSING_GLOBALS = [
  "setTimeout",
  "setInterval",
  "TextEncoder",
  "TextDecoder",
  "structuredClone",
  "process",
  "Buffer",
];

const hostValues = new WeakSet();
const nativeProxies = new WeakSet();

/** Marks a function or object as implemented in C++, which lets it cross runtimes by reference. */
export function markAsHost(value) {
  hostValues.add(value);
  return value;
}

/** Whether `value` is a plain object that worklets-core turned into a host object. */
export function isNativeProxy(value) {
  return nativeProxies.has(value);
}

function createRemoteFunction(original) {
  const throwCallError = () => {
    throw new Error(`Function "${original.name}" is not a worklet`);
  };
  return Object.assign(throwCallError, { original });
}

/**
 * Returns a runtime with its own thread and global object. Like a phone, it rebuilds each worklet
 * from the code string and closure that Babel generated, and never calls the original function.
 */
export function createRuntime(name, { usesProxies = false } = {}) {
  const globalObject = {};
  const functionsByCode = new Map();

  function evaluateCode(code) {
    if (!functionsByCode.has(code)) {
      const evaluate = new Function(
        "globalThis",
        "global",
        ...MISSING_GLOBALS,
        `return (${code}\n)`,
      );
      functionsByCode.set(code, evaluate(globalObject, globalObject));
    }
    return functionsByCode.get(code);
  }

  function importValue(value) {
    if (Object(value) !== value || hostValues.has(value)) return value;
    if (typeof value === "function") {
      if (!value.__initData) return createRemoteFunction(value);
      return evaluateCode(value.__initData.code).bind({
        __closure: importValue(value.__closure),
      });
    }
    if (Array.isArray(value)) return value.map(importValue);
    if (value.__typename__) return value; // A Skia object.
    if (Object.prototype.toString.call(value) !== "[object Object]") {
      throw new Error(`${value.constructor.name} cannot cross runtimes`);
    }
    const copy = Object.fromEntries(
      Object.entries(value).map(([key, property]) => [
        key,
        importValue(property),
      ]),
    );
    if (usesProxies) nativeProxies.add(copy);
    return copy;
  }

  return { ...createThread(name), importValue };
}
