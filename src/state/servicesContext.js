import { createContext } from "react";

/** Holds the result of `createServices`, which includes the adapters. */
export const ServicesContext = createContext(null);
