import { useContext } from "react";
import { ServicesContext } from "@/state/servicesContext";

export function useServices() {
  return useContext(ServicesContext);
}
